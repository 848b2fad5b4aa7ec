import { act, screen } from '@testing-library/react-native';

import { confirmPicker } from '../../../test/TestViews';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildSavedEvent, buildUser, TODAY } from '../../../test/factories';
import { createProblem, neverRespond } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { getSavedEventsKey } from '../../api/savedEvents';
import { useSearchStore } from '../../stores/searchState';

import { EventScreen } from './EventScreen';

const BOOKING_URL = 'https://tickets.example.com/silk';
const dailyRun = buildEvent({
  startTime: '10:00',
  endTime: '17:45',
  timeSpans: [{ date: TODAY, startsAt: `${TODAY}T10:00:00Z`, endsAt: `${TODAY}T17:45:00Z` }],
});

async function openEvent(event = buildEvent(), options: EnvironmentOptions = {}) {
  const view = await renderScreen(EventScreen, {
    params: { eventId: event.id },
    user: buildUser(),
    ...options,
    routes: { 'GET /events/{id}': event, ...options.routes },
  });
  await screen.findByRole('heading', { name: event.title });
  const pressButton = (name: string) => view.user.press(screen.getByRole('button', { name }));
  return { ...view, pressButton };
}

it('shows the dates, times, venue, price and access', async () => {
  await openEvent({ ...dailyRun, priceNote: 'From £14', accessFeatures: ['captioned'] });

  for (const text of [
    '2 Jan – 14 Mar 2027',
    '10:00–17:45',
    'Cromwell Road, SW7 2RL',
    'From £14',
    'Captioned',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('opens the booking link', async () => {
  const { user, device } = await openEvent(buildEvent({ bookingUrl: BOOKING_URL }));

  await user.press(screen.getByRole('link', { name: /Book/ }));

  expect(device.log.openedUrls).toEqual([BOOKING_URL]);
});

it('keeps a cancelled event readable, but not bookable', async () => {
  await openEvent(buildEvent({ status: 'cancelled', bookingUrl: BOOKING_URL }));

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('shows a saved event without waiting for its own request', async () => {
  const item = buildSavedEvent();
  const member = buildUser();
  const { queryClient } = await renderScreen(EventScreen, {
    params: { eventId: item.event.id },
    user: member,
    routes: { 'GET /saved': { items: [item] }, 'GET /events/{id}': neverRespond },
  });

  act(() => queryClient.setQueryData(getSavedEventsKey(member.id), { [item.event.id]: item }));

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

it('shows a cancellation that only the saved list has brought', async () => {
  const event = buildEvent();
  const member = buildUser();
  const { queryClient } = await openEvent(event, { user: member });
  const item = buildSavedEvent({
    event: { ...event, status: 'cancelled', updatedAt: `${TODAY}T12:30:00Z` },
  });

  act(() => queryClient.setQueryData(getSavedEventsKey(member.id), { [event.id]: item }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('stops showing an event that the server has withdrawn', async () => {
  const { server, queryClient } = await openEvent();

  server.setRoutes({ 'GET /events/{id}': createProblem(404, 'not_found') });
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('This is no longer listed.')).toBeOnTheScreen();
});

it.each(['Save', 'Share', 'Add to calendar'])('leads a guest from %s to Sign in', async (name) => {
  const { pressButton, navigations } = await openEvent(buildEvent(), { user: undefined });

  await pressButton(name);

  expect(navigations).toMatchObject([{ name: 'SignIn' }]);
});

describe('Share', () => {
  const TEXT = 'Patterns of the Silk Road – Victoria and Albert Museum – 2 Jan – 14 Mar 2027';

  it.each([
    [BOOKING_URL, `${TEXT} – ${BOOKING_URL}`],
    [undefined, TEXT],
  ])('with the booking link %s sends "%s"', async (bookingUrl, expected) => {
    const { pressButton, device } = await openEvent(buildEvent({ bookingUrl }));

    await pressButton('Share');

    expect(device.log.sharedTexts).toEqual([expected]);
  });
});

describe('Add to calendar', () => {
  it('offers Settings when access is denied', async () => {
    const view = await openEvent(buildEvent(), { device: { calendarAccess: 'denied' } });

    await view.pressButton('Add to calendar');
    await screen.findByText('Calendar access is off; enable it in Settings.');
    await view.pressButton('Open Settings');

    expect(view.device.log.settingsOpenCount).toBe(1);
  });

  it('says when the entry is already there', async () => {
    const { pressButton } = await openEvent();

    await pressButton('Add to calendar');
    await screen.findByText('Added to your calendar');
    await pressButton('Add to calendar');

    expect(await screen.findByText('This is already in your calendar.')).toBeOnTheScreen();
  });

  it('suggests the search date, kept within the run', async () => {
    const { pressButton, device } = await openEvent(dailyRun);
    act(() => useSearchStore.getState().setDate('2027-06-01'));

    await pressButton('Add to calendar');
    await pressButton('Add this day');

    expect(device.log.calendarEntries).toMatchObject([{ startsAt: '2027-03-14T10:00:00.000Z' }]);
  });

  it('adds the day that the member picks', async () => {
    const { pressButton, user, device } = await openEvent(dailyRun);

    await pressButton('Add to calendar');
    await user.press(screen.getByRole('button', { name: /^Day of your visit/ }));
    confirmPicker('2027-02-06');
    await pressButton('Add this day');

    expect(device.log.calendarEntries).toMatchObject([{ startsAt: '2027-02-06T10:00:00.000Z' }]);
  });

  it('adds the whole run as an all-day entry', async () => {
    const { pressButton, device } = await openEvent(dailyRun);

    await pressButton('Add to calendar');
    await pressButton('Add the whole run');

    expect(device.log.calendarEntries).toMatchObject([{ isAllDay: true, lastDate: '2027-03-14' }]);
  });
});
