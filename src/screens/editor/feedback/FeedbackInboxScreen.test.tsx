import { screen } from '@testing-library/react-native';

import { NOW } from '../../../../test/factories';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schemas } from '../../../api/types';

import { FeedbackInboxScreen } from './FeedbackInboxScreen';

async function renderInbox(fields?: Partial<Schemas['Feedback']>) {
  const feedback = {
    id: 'feedback',
    type: 'improvement',
    message: 'Hello',
    handled: false,
    createdAt: NOW,
    ...fields,
  };
  const view = await renderScreen(FeedbackInboxScreen, {
    routes: {
      'GET /editor/feedback': () => ({ items: [feedback] }),
      'PATCH /editor/feedback/{id}': ({ body }) => Object.assign(feedback, body),
    },
  });
  await screen.findByText(feedback.message);
  return view;
}

test.each([
  [false, 'Mark as handled', 'Mark as not handled'],
  [true, 'Mark as not handled', 'Mark as handled'],
])('toggles a message with handled=%s', async (handled, name, expectedName) => {
  const { user } = await renderInbox({ handled });

  await user.press(screen.getByRole('button', { name }));

  expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
});

test('replies through the mail app, with the message as text only', async () => {
  const { user, device } = await renderInbox({
    replyEmail: 'a+b@example.com',
    message: 'Tea & cake?&bcc=other@example.com',
  });

  await user.press(screen.getByRole('button', { name: 'Reply' }));

  const url = new URL(device.log.openedUrls[0] ?? '');
  expect(decodeURIComponent(url.pathname)).toBe('a+b@example.com');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: 'Your message to Hereabouts',
    body: '\r\n\r\n> Tea & cake?&bcc=other@example.com',
  });
});

test('offers no reply without an address', async () => {
  await renderInbox();

  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});
