import type { Page } from '@playwright/test';

export async function chooseImportFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
