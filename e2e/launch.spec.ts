import { expect, test } from './support/fixtures';

test('opens the News panel when an item is active, and Continue opens the Map', async ({
  app,
  editor,
  page,
}) => {
  await editor.createNewsItem({ title: 'Late openings this week' });

  await app.launch();
  await expect(page.getByText('Late openings this week')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map of London' })).toBeHidden();
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Continue to map' }).click();

  await expect(page.getByRole('region', { name: 'Map of London' })).toBeVisible();
});

test('opens the Map directly when there is no active news', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByRole('region', { name: 'Map of London' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue to map' })).toBeHidden();
});

test('opens a linked event from a cold start, with the Map behind it', async ({
  app,
  editor,
  page,
}) => {
  await editor.createNewsItem();
  const event = await editor.createEvent((await editor.createVenue()).id);

  await app.launch({ link: `events/${event.id}` });
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('region', { name: 'Map of London' })).toBeVisible();
});

test('the crash screen scrolls to its button in a short window', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 240 });
  await app.launchAndCrash();

  await page.getByText('Something went wrong').hover();
  await page.mouse.wheel(0, 1000);

  await expect(page.getByRole('button', { name: 'Start again' })).toBeInViewport({ ratio: 1 });
});
