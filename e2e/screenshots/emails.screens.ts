import { getLondonDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { deliverDueEmails } from '../support/reminders';
import { MEMBER_EMAIL, requireData } from '../support/server';

test('captures each email and public page', async ({ app, page, server, editor }) => {
  test.slow();
  await page.setContent('<body style="background: linear-gradient(120deg, #A04A2A, #E5C46B)">');
  const upload = await fetch(`${server.url}/editor/photos`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${editor.session.token}`,
      'Content-Type': 'application/octet-stream',
    },
    body: new Uint8Array(await page.screenshot({ clip: { x: 0, y: 0, width: 390, height: 220 } })),
  });
  const photo = (await upload.json()) as { id: string };
  const event = await editor.createEvent((await editor.createVenue()).id, {
    startDate: getLondonDate(3),
    priceNote: 'From £12',
    bookingUrl: 'https://example.com/book',
    description: 'Textiles from five centuries of trade between China and the Mediterranean.',
    photo: { id: photo.id, credit: 'Hereabouts', altText: 'A terracotta gradient' },
  });
  const api = server.createApi(await server.signIn());
  await requireData(api.PATCH('/me', { body: { endingSoonEmailsOn: true } }));
  await requireData(api.PUT('/saved/{eventId}', { params: { path: { eventId: event.id } } }));
  await requireData(
    editor.api.PATCH('/editor/events/{id}', {
      params: { path: { id: event.id } },
      body: { endDate: getLondonDate(20), updatedAt: event.updatedAt },
    }),
  );
  for (const dayOffset of [2, 3, 13, 20]) {
    await deliverDueEmails(server, `${getLondonDate(dayOffset)}T08:00`);
  }

  const names = ['sign-in', 'change-notice', 'start', 'last-chance', 'end'];
  const emails = await server.listEmails(MEMBER_EMAIL);
  expect(emails).toHaveLength(names.length);
  for (const [index, email] of emails.entries()) {
    await page.goto(server.mailboxUrl);
    await page.setContent(email.html);
    await app.captureScreen(`email-${names[index]}`);
  }

  const allText = emails.map((email) => email.text).join('\n');
  for (const name of ['sign-in', 'events', 'unsubscribe']) {
    await page.goto(new RegExp(`\\S+/pages/${name}/\\S+`).exec(allText)?.[0] ?? '');
    await app.captureScreen(`page-${name}`);
  }
});
