import { buildEvent, buildSavedEvent, buildVenue, TODAY } from '../../../test/factories';

import { describeReminders } from './reminderText';

const context = { today: TODAY, emailRemindersOn: true, isOnline: true };

test('gives the next email in London time, across a clock change', () => {
  const item = buildSavedEvent({ reminder: 'end', nextEmailAt: '2027-04-10T07:00:00Z' });

  expect(describeReminders(item, context)).toBe('Next email: Sat 10\u00A0Apr, 08:00');
});

test('says that a chosen reminder was skipped, after the next email', () => {
  const item = buildSavedEvent({ reminder: 'both', nextEmailAt: '2027-01-11T08:00:00Z' });

  expect(describeReminders(item, context)).toBe(
    'Next email: Tomorrow, 08:00\nStart email skipped: its time had passed',
  );
});

test('says that a reminder failed', () => {
  const item = buildSavedEvent({ reminder: 'start', startReminderState: 'failed' });

  expect(describeReminders(item, context)).toBe('Start email couldn’t be delivered');
});

test('describes Both on a one-day event as one email', () => {
  const event = buildEvent({ startDate: TODAY, endDate: TODAY });
  const item = buildSavedEvent({ event, startReminderState: 'sent', endReminderState: 'sent' });

  expect(describeReminders(item, context)).toBe('Email sent');
});

test('does not call an unchosen reminder skipped', () => {
  const item = buildSavedEvent({ reminder: 'none', endReminderState: 'skipped' });

  expect(describeReminders(item, context)).toBe('No email is due');
});

test.each([
  [{ status: 'cancelled' as const }, 'Skipped: this event was cancelled'],
  [{ venue: buildVenue({ archived: true }) }, 'Skipped: this event is no longer listed'],
])('explains the skip for a withdrawn event (%#)', (fields, expected) => {
  expect(describeReminders(buildSavedEvent({ event: buildEvent(fields) }), context)).toBe(expected);
});

test('explains the skip when emails are off', () => {
  expect(describeReminders(buildSavedEvent(), { ...context, emailRemindersOn: false })).toBe(
    'Skipped: reminder emails are off in your profile',
  );
});

test('promises no email for a choice that is still queued', () => {
  const item = { event: buildEvent(), reminder: 'end' as const };

  expect(describeReminders(item, { ...context, isOnline: false })).toBe(
    'We’ll set this when you’re back online',
  );
});
