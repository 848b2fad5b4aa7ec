import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TEST_TOKEN, type EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildUser } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { findButton } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { usePendingActionStore } from '../../stores/pendingAction';
import { useSessionStore } from '../../stores/session';

const VERIFY_LINK = 'POST /auth/verify-link';
const LINK = 'hereabouts://sign-in/link-token';
const member = buildUser();
const session = { token: 'new-token', user: member };

function launchByLink(options: EnvironmentOptions = {}) {
  return renderApp({
    device: { initialUrl: LINK },
    ...options,
    routes: { [VERIFY_LINK]: session, 'POST /auth/sign-out': null, ...options.routes },
  });
}

test('a link signs a guest in from a cold start', async () => {
  const { server } = await launchByLink();

  expect(await screen.findByText('Signed in as member@example.com')).toBeOnTheScreen();
  expect(server.getRequests(VERIFY_LINK).map(({ body }) => body)).toEqual([
    { token: 'link-token' },
  ]);
  expect(screen.queryByRole('heading', { name: 'Sign in' })).toBeNull();
});

test('a link completes the action that opened Sign in', async () => {
  const { user, device } = await launchByLink({ device: {} });
  const run = jest.fn();
  usePendingActionStore.setState({ action: { type: 'share', event: buildEvent(), run } });
  await user.press(await findButton('Account'));

  act(() => device.receiveUrl(LINK));

  await waitFor(() => expect(run).toHaveBeenCalledTimes(1));
  expect(screen.queryByRole('heading', { name: 'Sign in' })).toBeNull();
});

test.each([
  ['used_code', /This link has already been used/],
  ['expired_code', /This link has expired/],
] as const)('a link refused with %s says so and offers a new code', async (code, message) => {
  const { user } = await launchByLink({ routes: { [VERIFY_LINK]: createProblem(400, code) } });
  await screen.findByText(message);

  await user.press(await findButton('Get a new code'));

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a refusal is announced to screen readers', async () => {
  await launchByLink({ routes: { [VERIFY_LINK]: createProblem(400, 'used_code') } });

  await findButton('Get a new code');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/already been used/),
  );
});

test('a link opened offline can be retried', async () => {
  const { user, device } = await launchByLink({ device: { initialUrl: LINK, isConnected: false } });
  const retryButton = await findButton('Retry');
  act(() => device.updateSettings({ isConnected: true }));

  await user.press(retryButton);

  expect(await screen.findByText(/Signed in as/)).toBeOnTheScreen();
});

describe('when already signed in', () => {
  const currentMember = buildUser({ email: 'current@example.com' });

  test('staying signed in leaves the link unused', async () => {
    const { user, server } = await launchByLink({ user: currentMember });

    await user.press(await findButton('Stay signed in'));

    expect(server.getRequests(VERIFY_LINK)).toEqual([]);
    expect(useSessionStore.getState().user).toEqual(currentMember);
  });

  test('using the link switches account and revokes the old session', async () => {
    const { user, server } = await launchByLink({ user: currentMember });

    await user.press(await findButton('Use this link'));

    await screen.findByText('Signed in as member@example.com');
    const [revocation] = server.getRequests('POST /auth/sign-out');
    expect(revocation?.headers.get('Authorization')).toBe(`Bearer ${TEST_TOKEN}`);
  });
});
