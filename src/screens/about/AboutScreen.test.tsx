import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, createId } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';

import { AboutScreen } from './AboutScreen';

const MESSAGE = 'Please add this one.';

async function writeMessage(options: Parameters<typeof renderScreen>[1] = {}) {
  const routes = { 'POST /feedback': { id: createId() }, ...options.routes };
  const view = await renderScreen(AboutScreen, { ...options, routes });
  await view.user.paste(screen.getByLabelText('Message'), MESSAGE);
  const pressButton = (name: string) => view.user.press(screen.getByRole('button', { name }));
  return { ...view, pressButton };
}

it('credits the postcode data', async () => {
  const { user } = await renderScreen(AboutScreen);

  await user.press(screen.getByRole('button', { name: /Data credits/ }));

  expect(screen.getByText(/Contains Royal Mail data/)).toBeOnTheScreen();
});

it('sends a guest’s report of a missing venue', async () => {
  const params = { missingVenueName: 'Fan Museum' };
  const { user, pressButton, server } = await writeMessage({ params });

  await user.paste(screen.getByLabelText('Your email'), ' Guest@Example.com ');
  await pressButton('Send');

  expect(await screen.findByText('Thank you. Your message has been sent.')).toBeOnTheScreen();
  expect(server.getRequests('POST /feedback').map(({ body }) => body)).toEqual([
    {
      type: 'missing_venue',
      message: MESSAGE,
      venueName: 'Fan Museum',
      replyEmail: 'guest@example.com',
      idempotencyKey: expect.any(String),
    },
  ]);
});

it('empties the form after a send', async () => {
  const { pressButton } = await writeMessage();

  await pressButton('Send');

  await screen.findByText(/Your message has been sent/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('does not ask a member for an email address', async () => {
  await writeMessage({ user: buildUser() });

  expect(screen.queryByLabelText('Your email')).toBeNull();
});

it.each([
  ['Message', '   ', 'Fill this in.'],
  ['Message', 'x'.repeat(2001), 'Use 2000 characters or fewer.'],
  ['Your email', 'guest@', 'Enter an email address like name@example.com.'],
])('refuses an invalid %s (%#) without sending', async (label, text, expected) => {
  const { user, pressButton, server } = await writeMessage();

  await user.paste(screen.getByLabelText(label), text);
  await pressButton('Send');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(server.getRequests('POST /feedback')).toEqual([]);
});

it('repeats a failed send with the same text and idempotency key', async () => {
  const routes = { 'POST /feedback': createProblem(503, 'unavailable') };
  const { pressButton, server } = await writeMessage({ routes });
  await pressButton('Send');
  await screen.findByText(/isn’t available just now/);

  server.setRoutes({ 'POST /feedback': { id: createId() } });
  await pressButton('Send');

  await screen.findByText(/Your message has been sent/);
  const [firstAttempt, secondAttempt] = server.getRequests('POST /feedback');
  expect(secondAttempt?.body).toEqual(firstAttempt?.body);
});

it('gives the next message a new idempotency key', async () => {
  const { user, pressButton, server } = await writeMessage();
  await pressButton('Send');
  await screen.findByText(/Your message has been sent/);

  await user.paste(screen.getByLabelText('Message'), MESSAGE);
  await pressButton('Send');

  await waitFor(() => expect(server.getRequests('POST /feedback')).toHaveLength(2));
  const [firstMessage, secondMessage] = server.getRequests('POST /feedback');
  expect(secondMessage?.body).not.toEqual(firstMessage?.body);
});

it('shows the server’s error about a field', async () => {
  const errors = [{ field: 'replyEmail', message: 'must be an email address' }];
  const routes = { 'POST /feedback': createProblem(400, 'invalid_request', { errors }) };
  const { pressButton } = await writeMessage({ routes });

  await pressButton('Send');

  expect(await screen.findByText('Must be an email address')).toBeOnTheScreen();
});

it('disables Send while offline', async () => {
  await writeMessage({ device: { isConnected: false } });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps an unsent message when the user chooses not to leave', async () => {
  const { pressButton } = await writeMessage();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

it('leaves once the user agrees to discard the message', async () => {
  const { pressButton } = await writeMessage();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Message')).toBeNull();
});
