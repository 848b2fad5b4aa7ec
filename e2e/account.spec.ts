import { expect, test } from './support/fixtures';
import { getButton, requestCode, saveEvent, signUp, submitDisplayName } from './support/members';
import { MEMBER_EMAIL, requireData, type Server } from './support/server';

test('a guest who taps Save signs in, and the event appears in Saved', async ({
  app,
  page,
  server,
  editor,
}) => {
  const event = await editor.createEvent((await editor.createVenue()).id);
  await app.launch({ link: `events/${event.id}` });

  await getButton(page, 'Save').click();
  await expect(page.getByText('We’ll save this once you’re in')).toBeVisible();
  await signUp(page, server);

  await expect(getButton(page, 'Saved')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getButton(page, `Unsave ${event.title}`)).toBeVisible();
  await expect
    .poll(() => server.runQuery('SELECT event_id FROM saved_events'))
    .toEqual([{ event_id: event.id }]);
});

for (const [label, logName] of [
  ['Share', 'sharedTexts'],
  ['Add to calendar', 'calendarEntries'],
] as const) {
  test(`a guest’s ${label} completes once after sign-in`, async ({ app, page, server, editor }) => {
    const event = await editor.createEvent((await editor.createVenue()).id);
    await app.launch({ link: `events/${event.id}` });
    await getButton(page, label).click();

    await signUp(page, server);

    await expect.poll(async () => (await app.readDeviceLog())[logName]).toHaveLength(1);
  });
}

test('a cancelled sign-in drops the save that started it', async ({
  app,
  page,
  server,
  editor,
}) => {
  const event = await editor.createEvent((await editor.createVenue()).id);
  await app.launch({ link: `events/${event.id}` });
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Save')).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await getButton(page, 'Sign in').click();
  await signUp(page, server);

  await expect(page.getByText('Save events with the star to see them here.')).toBeVisible();
});

test('a wrong code can be corrected', async ({ app, page, server }) => {
  await app.launch();
  await getButton(page, 'Account').click();
  await requestCode(page);
  const code = await server.readSignInCode(MEMBER_EMAIL);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await page.getByLabel('Six-digit code').pressSequentially(code);

  await expect(page.getByText('Welcome to Hereabouts')).toBeVisible();
});

test('each step of Sign in is accessible', async ({ app, page, server }) => {
  await app.launch({ link: 'sign-in/AAAAAAAAAAAAAAAAAAAAAA' });
  await getButton(page, 'Get a new code').waitFor();
  await app.expectAccessible();
  await getButton(page, 'Get a new code').click();
  await app.expectAccessible();
  await requestCode(page);
  await getButton(page, 'Sign in').click();
  await app.expectAccessible();
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode(MEMBER_EMAIL));
  await getButton(page, 'Continue').waitFor();
  await app.expectAccessible();
});

test('Profile, its name form and its dialog are accessible', async ({ app, page, server }) => {
  await app.launch({ session: await server.signIn() });
  await getButton(page, 'Account').click();
  await app.expectAccessible();
  await getButton(page, 'Edit display name').click();
  await app.expectAccessible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await app.expectAccessible();
});

test.describe('the one-time link', () => {
  async function requestLink(server: Server) {
    await requireData(server.createApi().POST('/auth/request', { body: { email: MEMBER_EMAIL } }));
    const [email] = await server.listEmails(MEMBER_EMAIL);
    return email?.text.match(/sign-in\/[\w-]+/)?.[0];
  }

  test('signs in from a cold start', async ({ app, page, server }) => {
    await app.launch({ link: await requestLink(server) });

    await submitDisplayName(page);

    await expect(page.getByText(`Signed in as ${MEMBER_EMAIL}`)).toBeVisible();
  });

  test('works only once', async ({ app, page, server }) => {
    const link = await requestLink(server);
    await app.launch({ link });
    await submitDisplayName(page);
    await page.getByText(`Signed in as ${MEMBER_EMAIL}`).waitFor();

    await app.launch({ link });
    await getButton(page, 'Use this link').click();

    await expect(page.getByText('This link has already been used.')).toBeVisible();
  });
});

test('profile changes reach the server', async ({ app, page, server }) => {
  const session = await server.signIn();
  await app.launch({ session });
  await getButton(page, 'Account').click();

  await getButton(page, 'Edit display name').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Zoë');
  await getButton(page, 'Save name').click();
  await page.getByRole('button', { name: 'Default reminder' }).click();
  await page.getByRole('radio', { name: 'At end' }).click();
  await page.getByRole('switch', { name: 'Last chance' }).click();
  await page.getByRole('switch', { name: 'Reminder emails' }).click();

  await expect
    .poll(() => requireData(server.createApi(session).GET('/me')))
    .toMatchObject({
      displayName: 'Zoë',
      defaultReminder: 'end',
      endingSoonEmailsOn: true,
      emailRemindersOn: false,
    });
});

test('signing out revokes the session', async ({ app, page, server }) => {
  const session = await server.signIn();
  await app.launch({ session });
  await getButton(page, 'Account').click();

  await getButton(page, 'Sign out').click();

  await expect(page.getByText('You’re signed out.')).toBeVisible();
  expect((await server.createApi(session).GET('/me')).response.status).toBe(401);
});

test('deleting an account removes it from the server and the phone', async ({
  app,
  page,
  server,
  editor,
}) => {
  const event = await editor.createEvent((await editor.createVenue()).id);
  const session = await server.signIn();
  await saveEvent(server, session, event.id);
  await app.launch({ link: 'saved', session });
  await expect(getButton(page, `Unsave ${event.title}`)).toBeVisible();

  await getButton(page, 'Account').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await server.runQuery('SELECT id FROM users WHERE id = $1', [session.user.id])).toEqual(
    [],
  );
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toContain(session.user.id);
});
