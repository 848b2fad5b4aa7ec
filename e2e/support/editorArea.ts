import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { Editor } from './editor';
import { getButton } from './members';

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

/** Finds a card or row by the text that its name starts with. */
export function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}(?!:)`) });
}

export function getTextBox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openEditorArea(app: AppDriver, page: Page, editor: Editor) {
  await app.launch({ link: 'saved', session: editor.session });
  await getButton(page, 'Account').click();
  await getCard(page, 'Editor area').click();
  await expect(page.getByRole('heading', { name: 'Manage' })).toBeVisible();
}

/** Sets the last date or time field with this label. */
export async function pickValue(app: AppDriver, page: Page, label: string, value: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}:`) })
    .last()
    .click();
  await app.confirmPicker(value);
}

export async function addPhoto(page: Page, altText: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getTextBox(page, 'What the photo shows').fill(altText);
}

/** Presses a form's button, and drops the connection once the server has handled the request. */
export async function saveAndDropResponse(page: Page, buttonName: string) {
  await page.route('**/editor/**', async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort('connectionreset');
  });
  await getButton(page, buttonName).click();
  await page.getByText('Check your connection and try again.').waitFor();
  await page.unrouteAll({ behavior: 'wait' });
}
