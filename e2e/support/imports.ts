import type { Page } from '@playwright/test';

/** Goes from the Map to the Import screen, as a signed-in editor. */
export async function openImport(page: Page) {
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: /Editor area/ }).click();
  await page.getByRole('button', { name: /^Import/ }).click();
}

export async function chooseImportFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
