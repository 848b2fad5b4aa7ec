import { getLondonDateTime } from '../src/utils/dates';

import { getLondonDate } from './support/dates';
import { expect, test } from './support/fixtures';

test('denied calendar access shows the settings message and adds no entry', async ({
  app,
  page,
  editor,
  server,
}) => {
  const event = await editor.createEvent((await editor.createVenue()).id);
  await app.setDevice({ calendarAccess: 'denied' });
  await app.launch({ link: `events/${event.id}`, session: await server.signIn() });

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByText('Calendar access is off; enable it in Settings.')).toBeVisible();
  expect((await app.readDeviceLog()).calendarEntries).toEqual([]);
  await app.expectAccessible();
});

test.describe('on a phone set to New York time', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a visit months ahead is added at its London time', async ({
    app,
    page,
    editor,
    server,
  }) => {
    const run = { endDate: getLondonDate(300), startTime: '10:00', endTime: '17:45' };
    const event = await editor.createEvent((await editor.createVenue()).id, run);
    const visitDate = getLondonDate(182);
    await app.launch({ link: `events/${event.id}`, session: await server.signIn() });

    await page.getByRole('button', { name: 'Add to calendar' }).click();
    await page.getByRole('button', { name: /^Day of your visit/ }).click();
    await app.confirmPicker(visitDate);
    await page.getByRole('button', { name: 'Add this day' }).click();

    await expect(page.getByText('Added to your calendar')).toBeVisible();
    const { calendarEntries } = await app.readDeviceLog();
    const starts = calendarEntries.map(
      (entry) => !entry.isAllDay && getLondonDateTime(entry.startsAt),
    );
    expect(starts).toEqual([{ date: visitDate, time: '10:00' }]);
  });
});
