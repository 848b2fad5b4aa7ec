import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/fakeDevice';
import { TEST_TOKEN, type EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildSavedEvent, buildUser } from '../../../test/factories';
import { createProblem, type RecordedRequest } from '../../../test/fakeServer';
import { findButton } from '../../../test/queries';
import { renderScreen } from '../../../test/renderScreen';
import { recordLastChanceOffer } from '../../stores/lastChanceOffer';
import { enqueueSave, getQueuedChanges } from '../../stores/saveQueue';
import { SESSION_KEY, useSessionStore } from '../../stores/session';

import { DisplayNameScreen } from './DisplayNameScreen';
import { ProfileScreen } from './ProfileScreen';

const member = buildUser();

function applyUpdate({ body }: RecordedRequest) {
  return { ...member, ...(body as object) };
}

function renderProfile(options: EnvironmentOptions = {}, subject = ProfileScreen) {
  const routes = { 'PATCH /me': applyUpdate, 'POST /auth/sign-out': null, ...options.routes };
  return renderScreen(subject, { user: member, ...options, routes });
}

// Testing Library's role query and `toBeChecked` do not recognise Android's native switch.
function getSwitch(name: string) {
  return screen.getByLabelText(name);
}

function isSwitchOn(name: string): boolean {
  const { props } = getSwitch(name);
  return props.on ?? props.value;
}

test('shows the name and email', async () => {
  await renderProfile();

  expect(screen.getByText('Test Member')).toBeOnTheScreen();
  expect(screen.getByText('member@example.com')).toBeOnTheScreen();
});

test('offers a member no Editor area', async () => {
  await renderProfile();

  expect(screen.queryByText('Editor area')).toBeNull();
});

test('offers the Editor area once the server reports the editor flag', async () => {
  const { user, navigations } = await renderProfile({
    routes: { 'GET /me': { ...member, isEditor: true } },
  });

  await user.press(await findButton(/Editor area/));

  expect(navigations).toEqual([{ name: 'EditorHome' }]);
});

test('changes the default reminder', async () => {
  const { user } = await renderProfile();

  await user.press(await findButton(/Default reminder/));
  await user.press(screen.getByRole('radio', { name: /At start/ }));

  await waitFor(() => expect(useSessionStore.getState().user?.defaultReminder).toBe('start'));
});

test.each([
  ['Reminder emails', { emailRemindersOn: false }, false],
  ['Last chance', { endingSoonEmailsOn: true }, true],
])('the switch "%s" moves before the server answers', async (name, expectedBody, value) => {
  let sendResponse: (user: object) => void = () => {};
  const response = new Promise<object>((resolve) => (sendResponse = resolve));
  const { server } = await renderProfile({ routes: { 'PATCH /me': () => response } });

  fireEvent(getSwitch(name), 'valueChange', value);

  await waitFor(() => expect(isSwitchOn(name)).toBe(value));
  expect(server.getRequests('PATCH /me')[0]?.body).toEqual(expectedBody);
  await act(async () => sendResponse({ ...member, ...expectedBody }));
});

test('a switch moves back when its change fails', async () => {
  await renderProfile({ routes: { 'PATCH /me': createProblem(503, 'unavailable') } });

  fireEvent(getSwitch('Reminder emails'), 'valueChange', false);

  expect(await screen.findByText(/isn’t available just now/)).toBeOnTheScreen();
  await waitFor(() => expect(isSwitchOn('Reminder emails')).toBe(true));
});

test('saves a trimmed display name', async () => {
  const { user } = await renderProfile({}, DisplayNameScreen);

  await user.paste(screen.getByLabelText('Display name'), '  Zoë ');
  await user.press(await findButton('Save name'));

  await waitFor(() => expect(screen.queryByLabelText('Display name')).toBeNull());
  expect(useSessionStore.getState().user?.displayName).toBe('Zoë');
});

test('refuses a display name over 40 characters', async () => {
  const { user } = await renderProfile({}, DisplayNameScreen);

  await user.paste(screen.getByLabelText('Display name'), 'x'.repeat(41));
  await user.press(await findButton('Save name'));

  expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  const { user, server } = await renderProfile();

  await user.press(await findButton('Sign out'));

  await screen.findByText('You’re signed out.');
  const [request] = server.getRequests('POST /auth/sign-out');
  expect(request?.headers.get('Authorization')).toBe(`Bearer ${TEST_TOKEN}`);
});

test('signing out removes the stored session, even when the server fails', async () => {
  const { user, services } = await renderProfile({
    routes: { 'POST /auth/sign-out': createProblem(503, 'unavailable') },
  });

  await user.press(await findButton('Sign out'));

  await screen.findByText('You’re signed out.');
  expect(await services.secureStorage.getItem(SESSION_KEY)).toBeNull();
});

test('signing out offline warns of unsent changes and keeps them', async () => {
  const { user, services } = await renderProfile({ device: { isConnected: false } });
  await act(() => enqueueSave(services.storage, member, buildEvent()));

  await user.press(await findButton('Sign out'));
  await user.press(await findButton('Sign out anyway'));

  await screen.findByText('You’re signed out.');
  expect(getQueuedChanges(member.id)).toHaveLength(1);
});

test('deleting the account removes the member’s data from the phone', async () => {
  const storedItems = new Map<string, string>();
  const storage = createMemoryStorage(storedItems);
  await enqueueSave(storage, member, buildEvent());
  await recordLastChanceOffer(storage, member.id);
  const { user } = await renderProfile({
    services: { storage, fileStorage: storage },
    routes: {
      'GET /saved': { items: [buildSavedEvent()] },
      'PUT /saved/{eventId}': createProblem(503, 'unavailable'),
      'DELETE /me': null,
    },
  });

  await user.press(await findButton('Delete account'));
  await user.press(await findButton('Delete my account'));

  await screen.findByText('Your account has been deleted.');
  expect(JSON.stringify([...storedItems])).not.toContain(member.id);
});

test('a failed deletion leaves the member signed in', async () => {
  const { user } = await renderProfile({
    routes: { 'DELETE /me': createProblem(503, 'unavailable') },
  });

  await user.press(await findButton('Delete account'));
  await user.press(await findButton('Delete my account'));

  expect(await screen.findByText(/isn’t available just now/)).toBeOnTheScreen();
  expect(useSessionStore.getState().user).toEqual(member);
});
