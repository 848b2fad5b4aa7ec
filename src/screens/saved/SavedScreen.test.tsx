import { act, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/fakeDevice';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildSavedEvent, buildUser, buildVenue } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { findButton } from '../../../test/queries';
import { renderScreen } from '../../../test/renderScreen';
import { createSavedServer } from '../../../test/savedServer';
import { QUERY_CACHE_KEY } from '../../api/queryPersistence';
import { SAVED_EVENTS_KEY } from '../../api/savedEventStorage';
import type { Event, SavedEvent } from '../../api/types';
import { enqueueSave, enqueueUnsave } from '../../stores/saveQueue';

import { SavedScreen } from './SavedScreen';

// Metro resolves the source. Jest resolves a CommonJS build, whose worklets Babel cannot recognise.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const OFFLINE = { isConnected: false };
const ANDROID_MAX_VALUE_LENGTH = 2 * 1024 * 1024;
const member = buildUser();
const eventA = buildEvent({ title: 'A' });
const eventB = buildEvent({ title: 'B' });
const eventC = buildEvent({ title: 'C' });
const eventD = buildEvent({ title: 'D' });

/** One member's phone and server. Launching again after `unmount` is a restart. */
function createAccount(saves: (Partial<SavedEvent> & { event: Event })[]) {
  const savedServer = createSavedServer([eventA, eventB, eventC, eventD], member);
  saves.forEach((fields) => savedServer.addSave(member.id, buildSavedEvent(fields)));
  const services = { storage: createMemoryStorage(), fileStorage: createMemoryStorage() };
  function launchApp(options: EnvironmentOptions = {}) {
    const routes = { ...savedServer.routes, ...options.routes };
    return renderScreen(SavedScreen, { user: member, services, ...options, routes });
  }
  return { launchApp, ...services, getServerChoices: () => savedServer.getChoices(member.id) };
}

function listTitles() {
  return screen.queryAllByText(/^[A-D]$/).map((title) => title.props.children);
}

test('a guest is invited to sign in', async () => {
  const { user, navigations } = await renderScreen(SavedScreen);

  await user.press(await findButton('Sign in'));

  expect(navigations).toEqual([{ name: 'SignIn' }]);
});

test('an empty list says how to fill it', async () => {
  await createAccount([]).launchApp();

  expect(await screen.findByText('Save events with the star to see them here.')).toBeOnTheScreen();
});

test('a list that was never downloaded does not read as empty', async () => {
  await createAccount([{ event: eventA }]).launchApp({ device: OFFLINE });

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { user, server } = await createAccount([]).launchApp({
    routes: { 'GET /saved': createProblem(503, 'unavailable') },
  });
  const retryButton = await findButton('Retry');
  server.setRoutes({ 'GET /saved': { items: [buildSavedEvent({ event: eventA })] } });

  await user.press(retryButton);

  expect(await screen.findByText('A')).toBeOnTheScreen();
});

test.each([
  ['2027-06-19T23:30:00Z', 'Upcoming'],
  ['2027-06-20T22:59:00Z', 'Upcoming'],
  ['2027-06-20T23:00:00Z', 'Past'],
])('at %s an exhibition ending on 20 June is under %s', async (now, heading) => {
  await createAccount([{ event: buildEvent({ endDate: '2027-06-20' }) }]).launchApp({ now });

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test.each([
  ['Cancelled', buildEvent({ status: 'cancelled' })],
  ['No longer listed', buildEvent({ venue: buildVenue({ archived: true }) })],
  ['Site', buildEvent({ kind: 'site' })],
])('the tag "%s" replaces the reminder choice', async (label, event) => {
  await createAccount([{ event }]).launchApp();

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Reminder for/ })).toBeNull();
});

test('a failed reminder is tagged', async () => {
  await createAccount([{ event: eventA, startReminderState: 'failed' }]).launchApp();

  expect(await screen.findByText('Email failed')).toBeOnTheScreen();
});

test('a new reminder choice shows on the row and reaches the server', async () => {
  const { launchApp, getServerChoices } = createAccount([{ event: eventA }]);
  const { user } = await launchApp();

  await user.press(await findButton('Reminder for A: Both'));
  await user.press(screen.getByRole('radio', { name: /At end/ }));

  expect(await findButton('Reminder for A: At end')).toBeOnTheScreen();
  await waitFor(() => expect(getServerChoices()).toEqual({ A: 'end' }));
});

test('Undo restores an unsaved event with its reminder choice', async () => {
  const { launchApp, getServerChoices } = createAccount([{ event: eventA, reminder: 'start' }]);
  const { user } = await launchApp();
  await user.press(await findButton('Unsave A'));
  await waitFor(() => expect(getServerChoices()).toEqual({}));

  await user.press(await findButton('Undo'));

  expect(await findButton('Reminder for A: At start')).toBeOnTheScreen();
  await waitFor(() => expect(getServerChoices()).toEqual({ A: 'start' }));
});

test('the Offline banner counts the changes to send', async () => {
  const { user, device } = await createAccount([{ event: eventA }]).launchApp();
  const star = await findButton('Unsave A');
  act(() => device.updateSettings(OFFLINE));

  await user.press(star);

  expect(await screen.findByText(/1 change to send/)).toBeOnTheScreen();
});

test('offline changes keep their order across a restart and reconnection', async () => {
  const { launchApp, storage, getServerChoices } = createAccount([
    { event: eventA },
    { event: eventB },
  ]);
  const firstLaunch = await launchApp();
  await screen.findByText('A');
  await act(async () => {
    firstLaunch.device.updateSettings(OFFLINE);
    await enqueueUnsave(storage, member.id, eventA.id);
    await enqueueSave(storage, member, eventC);
    await enqueueSave(storage, member, eventD);
    await enqueueUnsave(storage, member.id, eventD.id);
  });
  expect(listTitles()).toEqual(['B', 'C']);

  firstLaunch.unmount();
  const { device, queryClient } = await launchApp({ device: OFFLINE });
  expect(listTitles()).toEqual(['B', 'C']);

  act(() => device.updateSettings({ isConnected: true }));
  await waitFor(() => {
    expect(listTitles()).toEqual(['B', 'C']);
    expect(getServerChoices()).toEqual({ B: 'both', C: 'both' });
    expect(queryClient.isFetching()).toBe(0);
  });
});

test('saved events outlast the bounded cache', async () => {
  const { launchApp, storage } = createAccount([{ event: eventA }]);
  const { unmount } = await launchApp();
  await screen.findByText('A');
  unmount();
  await storage.removeItem(QUERY_CACHE_KEY);

  await launchApp({ device: OFFLINE });

  expect(listTitles()).toEqual(['A']);
});

test('a list over 2 MB survives a restart on Android’s AsyncStorage', async () => {
  const event = { ...eventA, description: 'x'.repeat(ANDROID_MAX_VALUE_LENGTH) };
  const { launchApp, storage } = createAccount([{ event }]);
  const { getItem } = storage;
  storage.getItem = async (key) => {
    const value = await getItem(key);
    if (value && value.length > ANDROID_MAX_VALUE_LENGTH) throw new Error('Row too big');
    return value;
  };
  const { unmount } = await launchApp();
  await screen.findByText('A');
  unmount();

  await launchApp({ device: OFFLINE });

  expect(listTitles()).toEqual(['A']);
});

test('an unreadable cache does not discard the queue', async () => {
  // TanStack Query logs the parse error, then warns that it is discarding the cache.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { launchApp, storage, fileStorage, getServerChoices } = createAccount([]);
  await enqueueSave(storage, member, eventA);
  await storage.setItem(QUERY_CACHE_KEY, '{"clientState":');
  await fileStorage.setItem(SAVED_EVENTS_KEY, '{"version":');

  await launchApp();

  await waitFor(() => expect(getServerChoices()).toEqual({ A: 'both' }));
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('cache will be discarded'));
});
