import { expect, test } from './support/fixtures';
import { requireData } from './support/server';

test('a guest’s Missing venue message is confirmed and reaches the editors', async ({
  app,
  page,
  editor,
}) => {
  await app.launch();
  await page.getByRole('button', { name: 'About and contact' }).click();
  await page.getByLabel('What’s it about?').selectOption({ label: 'Missing venue' });
  await page.getByLabel('Venue name').fill('The Fan Museum');
  await page.getByRole('textbox', { name: 'Message' }).fill('It is on Crooms Hill.');
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText('Thank you. Your message has been sent.')).toBeVisible();
  const { items } = await requireData(editor.api.GET('/editor/feedback'));
  expect(items).toMatchObject([
    { type: 'missing_venue', venueName: 'The Fan Museum', message: 'It is on Crooms Hill.' },
  ]);
});
