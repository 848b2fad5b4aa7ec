import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { EnvironmentOptions } from '../../../test/environment';
import { buildEvent, buildUser, NOW } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { getButton } from '../../../test/queries';
import { renderScreen } from '../../../test/renderScreen';
import { usePendingActionStore } from '../../stores/pendingAction';
import { useSessionStore } from '../../stores/session';

import { SignInScreen } from './SignInScreen';

const REQUEST = 'POST /auth/request';
const VERIFY = 'POST /auth/verify';
const member = buildUser();

async function renderSignIn(options: EnvironmentOptions = {}) {
  const routes = {
    [REQUEST]: { challengeId: 'first', resendAfterSeconds: 60 },
    [VERIFY]: { token: 'new-token', user: member },
    'GET /me': () => useSessionStore.getState().user,
    ...options.routes,
  };
  const environment = await renderScreen(SignInScreen, { ...options, routes });
  const { user } = environment;
  return {
    ...environment,
    async submitEmail(email = member.email) {
      await user.paste(screen.getByLabelText('Email'), email);
      await user.press(getButton('Send code'));
    },
    async pasteCode(code = '482193') {
      // `user.paste` would go on to blur the input, which a correct code has unmounted.
      fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
    },
  };
}

function setPendingAction() {
  const run = jest.fn();
  usePendingActionStore.setState({ action: { type: 'save', event: buildEvent(), run } });
  return run;
}

test('requests a code for the trimmed, lower-cased email', async () => {
  const { submitEmail, server } = await renderSignIn();

  await submitEmail(' Member@Example.com ');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(server.getRequests(REQUEST)[0]?.body).toEqual({ email: 'member@example.com' });
});

test('refuses a malformed email without a request', async () => {
  const { submitEmail, server } = await renderSignIn();

  await submitEmail('member@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(server.getRequests(REQUEST)).toEqual([]);
});

test.each(['482193', '482 193', 'Your code is 482193. It lasts 10 minutes.'])(
  'pasting "%s" signs in and closes the screen',
  async (text) => {
    const { submitEmail, pasteCode, server } = await renderSignIn();
    await submitEmail();

    await pasteCode(text);

    expect(await screen.findByText('Signed in as member@example.com')).toBeOnTheScreen();
    expect(server.getRequests(VERIFY).map(({ body }) => body)).toEqual([
      { challengeId: 'first', code: '482193' },
    ]);
    expect(screen.queryByRole('heading', { name: 'Sign in' })).toBeNull();
  },
);

test('an incomplete code uses no attempt', async () => {
  const { submitEmail, pasteCode, user, server } = await renderSignIn();
  await submitEmail();
  await pasteCode('4821');

  await user.press(getButton('Sign in'));

  expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
  expect(server.getRequests(VERIFY)).toEqual([]);
});

test.each([
  [/That code isn’t right/, createProblem(400, 'wrong_code')],
  [/That code has expired/, createProblem(400, 'expired_code')],
  [/That code has already been used/, createProblem(400, 'used_code')],
  [/or send a new code/, createProblem(400, 'too_many_attempts')],
  [/wrong codes today/, createProblem(400, 'too_many_attempts', { retryAfterSeconds: 9000 })],
  [/Try again in 4 min/, createProblem(429, 'rate_limited', { retryAfterSeconds: 200 })],
])('a refused code shows %s', async (message, problem) => {
  const { submitEmail, pasteCode } = await renderSignIn({ routes: { [VERIFY]: problem } });
  await submitEmail();

  await pasteCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  [/We can’t send email just now/, createProblem(503, 'mail_unavailable')],
  [/Try again in 1 min/, createProblem(429, 'rate_limited', { retryAfterSeconds: 42 })],
])('a refused request shows %s and keeps the email', async (message, problem) => {
  const { submitEmail } = await renderSignIn({ routes: { [REQUEST]: problem } });

  await submitEmail();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
});

test('an address that cannot receive email is reported as the field’s error', async () => {
  const errors = [{ field: 'email', message: 'cannot receive email' }];
  const problem = createProblem(400, 'invalid_request', { errors });
  const { submitEmail } = await renderSignIn({ routes: { [REQUEST]: problem } });

  await submitEmail();

  await screen.findByText(/We can’t send email to this address/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Email: We can’t send email to this address/),
  );
});

test('a new code can be sent when the countdown ends, and replaces the old one', async () => {
  let now = Date.parse(NOW);
  const { submitEmail, pasteCode, user, server } = await renderSignIn({
    services: { clock: { now: () => new Date(now) } },
  });
  await submitEmail();
  await screen.findByText('Send a new code in 1:00');
  server.setRoutes({ [REQUEST]: { challengeId: 'second', resendAfterSeconds: 60 } });

  now += 60_000;
  await user.press(
    await screen.findByRole('button', { name: 'Send a new code' }, { timeout: 5000 }),
  );
  await screen.findByText('We’ve sent you a new code.');
  await pasteCode();

  await screen.findByText(/Signed in as/);
  expect(server.getRequests(VERIFY)[0]?.body).toMatchObject({ challengeId: 'second' });
});

test('entering the same email again returns to the code already sent', async () => {
  const { submitEmail, user, server } = await renderSignIn();
  await submitEmail();
  await user.press(await screen.findByRole('button', { name: 'Use a different email' }));

  await submitEmail();

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(server.getRequests(REQUEST)).toHaveLength(1);
});

test('a new member gives a display name before their action runs, once', async () => {
  const run = setPendingAction();
  const { submitEmail, pasteCode, user } = await renderSignIn({
    routes: {
      [VERIFY]: { token: 'new-token', user: { ...member, displayName: '' } },
      'PATCH /me': member,
    },
  });
  await submitEmail();
  await pasteCode();
  await user.paste(await screen.findByLabelText('Display name'), member.displayName);
  expect(run).not.toHaveBeenCalled();

  await user.press(getButton('Continue'));

  await waitFor(() => expect(run).toHaveBeenCalledTimes(1));
});

test('names the pending action', async () => {
  setPendingAction();

  await renderSignIn();

  expect(screen.getByText('We’ll save this once you’re in')).toBeOnTheScreen();
  expect(screen.getByText('Patterns of the Silk Road')).toBeOnTheScreen();
});

test('says what an account is for when no action is pending', async () => {
  await renderSignIn();

  expect(screen.getByText('Save events for later')).toBeOnTheScreen();
});

test('going back drops the pending action', async () => {
  const run = setPendingAction();
  const { user } = await renderSignIn();

  await user.press(getButton('Back'));

  expect(usePendingActionStore.getState().action).toBeUndefined();
  expect(run).not.toHaveBeenCalled();
});

test('is disabled until the connection returns', async () => {
  const { device } = await renderSignIn({ device: { isConnected: false } });
  expect(getButton('Send code')).toBeDisabled();

  act(() => device.updateSettings({ isConnected: true }));

  await waitFor(() => expect(getButton('Send code')).toBeEnabled());
});
