import { getWeekday } from '../src/utils/dates';

import { getLondonDate } from './support/dates';
import { expect, test } from './support/fixtures';

const MONDAY = 1;

test('finds a free, step-free exhibition for this weekend in four taps from the map', async ({
  app,
  editor,
  page,
}) => {
  const stepFreeVenue = await editor.createVenue({ stepFreeEntry: 'yes' });
  const unknownAccessVenue = await editor.createVenue({ name: 'Leighton House' });
  await editor.createEvent(stepFreeVenue.id, { title: 'Free Prints', priceType: 'free' });
  await editor.createEvent(stepFreeVenue.id, { title: 'Paid Prints', priceType: 'paid' });
  await editor.createEvent(unknownAccessVenue.id, { title: 'Free Tiles', priceType: 'free' });
  await app.launch();

  await page.getByRole('tab', { name: 'What’s on' }).click();
  await page.getByRole('radio', { name: 'This weekend' }).click();
  await page.getByRole('checkbox', { name: 'Free', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Step-free' }).click();

  await expect(page.getByText(/Prints|Tiles/)).toHaveText(['Free Prints']);
  await app.expectAccessible();
});

test('pages through every event of a section', async ({ app, editor, page }) => {
  const venue = await editor.createVenue();
  for (let dayCount = 11; dayCount <= 24; dayCount++) {
    await editor.createEvent(venue.id, {
      title: `Run ${dayCount}`,
      endDate: getLondonDate(dayCount),
    });
  }
  await app.launch({ link: 'whats-on' });

  await page.getByRole('button', { name: 'See all: Everything on' }).click();
  await page.getByRole('button', { name: /^Run 20/ }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: /^Run 24/ })).toBeVisible();
  await app.expectAccessible();
});

test.describe('a venue that is closed on Mondays except one', () => {
  const daysUntilMonday = ((MONDAY - getWeekday(getLondonDate(0)) + 6) % 7) + 1;
  const closedMonday = getLondonDate(daysUntilMonday);
  const openMonday = getLondonDate(daysUntilMonday + 7);
  const times = { opens: '10:00', closes: '17:00' };

  test.beforeEach(async ({ app, editor, page }) => {
    const venue = await editor.createVenue({
      openingHours: {
        weekly: [2, 3, 4, 5, 6, 0].map((weekday) => ({ weekday, ...times })),
        exceptions: [{ date: openMonday, ...times }],
      },
    });
    await editor.createEvent(venue.id);
    await app.launch();
    await app.tapMap(venue);
    await page.getByRole('button', { name: /Search date/ }).click();
  });

  test('is counted and labelled closed on a Monday', async ({ app, page }) => {
    await app.confirmPicker(closedMonday);

    await expect(page.getByTestId('venue-list')).toContainText(/1\sevent.*Closed on Mondays/);
  });

  test('is removed by the Open filter on a Monday', async ({ app, page }) => {
    await app.confirmPicker(closedMonday);
    await page.getByRole('checkbox', { name: 'Open' }).click();

    await expect(page.getByTestId('venue-list')).toContainText('Nothing on here for this date');
  });

  test('passes the Open filter on the exception', async ({ app, page }) => {
    await app.confirmPicker(openMonday);
    await page.getByRole('checkbox', { name: 'Open' }).click();

    await expect(page.getByTestId('venue-list')).toContainText('Open 10:00–17:00');
  });
});
