import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createMemoryStorage } from '../../../dev/fakeDevice';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildSavedEvent, buildUser } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { getButton } from '../../../test/queries';
import { renderScreen } from '../../../test/renderScreen';
import { createSavedServer } from '../../../test/savedServer';
import { getSavedEventsKey } from '../../api/savedEvents';
import { getQueuedChanges, SAVE_QUEUE_KEY } from '../../stores/saveQueue';
import { useSessionStore } from '../../stores/session';

import { StarButton } from './StarButton';

const PUT = 'PUT /saved/{eventId}';
const OFFER = /Want a Last chance email/;
const member = buildUser();
const talk = buildEvent({ title: 'Talk', startDate: '2027-02-01', endDate: '2027-02-01' });
const run = buildEvent({ title: 'Run', startDate: '2027-02-01', endDate: '2027-02-14' });
const otherRun = buildEvent({ title: 'Other run' });
const shortRun = buildEvent({ title: 'Short run', startDate: '2027-02-01', endDate: '2027-02-13' });
const site = buildEvent({ title: 'Site', kind: 'site' });
const events = [talk, run, otherRun, shortRun, site];

async function renderStars(
  options: EnvironmentOptions = {},
  savedServer = createSavedServer(events, member),
) {
  const renderedTitles = new Set<string>();
  const stars = events.map((event) => (
    <Profiler key={event.id} id={event.title} onRender={(title) => renderedTitles.add(title)}>
      <StarButton event={event} />
    </Profiler>
  ));
  const environment = await renderScreen(<>{stars}</>, {
    user: member,
    ...options,
    routes: { ...savedServer.routes, ...options.routes },
  });
  return { ...environment, savedServer, renderedTitles };
}

/** Returns a storage whose writes of the queue go to `writeQueue`. */
function interceptQueueWrites(writeQueue: () => Promise<void>) {
  const storage = createMemoryStorage();
  const setItem = (key: string, value: string) =>
    key === SAVE_QUEUE_KEY ? writeQueue() : storage.setItem(key, value);
  return { ...storage, setItem };
}

test('a save reaches the server', async () => {
  const { user, savedServer } = await renderStars();

  await user.press(getButton('Save Talk'));

  await waitFor(() => expect(savedServer.getChoices(member.id)).toEqual({ Talk: 'both' }));
});

test('a save plays a light haptic', async () => {
  const { user, device } = await renderStars();

  await user.press(getButton('Save Talk'));

  expect(device.log.hapticCount).toBe(1);
});

test('the star fills on the press, while the queue waits for storage', async () => {
  let finishWrite = () => {};
  const write = new Promise<void>((resolve) => (finishWrite = resolve));
  await renderStars({ services: { storage: interceptQueueWrites(() => write) } });

  fireEvent.press(getButton('Save Talk'));

  expect(getButton('Unsave Talk')).toBeOnTheScreen();
  expect(getQueuedChanges(member.id)).toEqual([]);
  await act(async () => finishWrite());
});

test('a save that cannot be stored is undone and reported', async () => {
  const storage = interceptQueueWrites(() => Promise.reject(new Error('disk full')));
  const { user } = await renderStars({ services: { storage } });

  await user.press(getButton('Save Talk'));

  expect(await screen.findByText(/That change couldn’t be kept/)).toBeOnTheScreen();
  expect(getButton('Save Talk')).toBeOnTheScreen();
});

test('starring renders only its own row again', async () => {
  const savedServer = createSavedServer(events, member);
  savedServer.addSave(member.id, buildSavedEvent({ event: run }));
  const { user, renderedTitles, queryClient } = await renderStars({}, savedServer);
  await screen.findByRole('button', { name: 'Unsave Run' });
  renderedTitles.clear();

  await user.press(getButton('Save Talk'));
  await waitFor(() => {
    expect(queryClient.getQueryData(getSavedEventsKey(member.id))).toHaveProperty(talk.id);
    expect(getQueuedChanges(member.id)).toEqual([]);
  });

  expect([...renderedTitles]).toEqual(['Talk']);
});

test('saving an event that is no longer listed tells the member', async () => {
  const { user } = await renderStars({ routes: { [PUT]: createProblem(404, 'not_found') } });

  await user.press(getButton('Save Talk'));

  expect(await screen.findByText(/“Talk” is no longer listed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save Talk' })).toBeOnTheScreen();
});

test('a 401 signs the member out and keeps their queue', async () => {
  const { user } = await renderStars({ routes: { [PUT]: createProblem(401, 'unauthenticated') } });

  await user.press(getButton('Save Talk'));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(useSessionStore.getState().user).toBeNull();
  expect(getQueuedChanges(member.id)).toHaveLength(1);
});

test('a 503 signs nobody out and keeps the star filled', async () => {
  const { user, server } = await renderStars({
    routes: { [PUT]: createProblem(503, 'unavailable') },
  });

  await user.press(getButton('Save Talk'));

  await waitFor(() => expect(server.getRequests(PUT)).toHaveLength(1));
  expect(useSessionStore.getState().user).toEqual(member);
  expect(getButton('Unsave Talk')).toBeOnTheScreen();
});

describe('the Last chance offer', () => {
  test('switches the emails on when accepted', async () => {
    const { user, server } = await renderStars({
      routes: { 'PATCH /me': { ...member, endingSoonEmailsOn: true } },
    });
    await user.press(getButton('Save Run'));

    await user.press(await screen.findByRole('button', { name: 'Turn on' }));

    expect(await screen.findByText(/Last chance is on/)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /me')[0]?.body).toEqual({ endingSoonEmailsOn: true });
  });

  test('is made only once', async () => {
    const { user } = await renderStars();
    await user.press(getButton('Save Run'));
    await screen.findByText(OFFER);
    await user.press(getButton('Unsave Run'));
    await screen.findByText('Removed from Saved');

    await user.press(getButton('Save Other run'));

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test.each(['Short run', 'Site'])('is not made for %s', async (title) => {
    const { user, savedServer } = await renderStars();

    await user.press(getButton(`Save ${title}`));

    await waitFor(() => expect(savedServer.getChoices(member.id)).toHaveProperty([title]));
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});
