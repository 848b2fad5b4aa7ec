import { getLondonDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { buildText } from '../support/longestText';
import {
  getButton,
  requestCode,
  saveEvent,
  submitDisplayName,
  swipeLeft,
} from '../support/members';
import { MEMBER_EMAIL } from '../support/server';

const LONGEST_NAME = 'A Test Member With a Very Long Name Here';
const LONGEST_EMAIL = 'a.member.with.a.very.long.address@subdomain.example.com';

test.describe.configure({ timeout: 180_000 });

test('Sign in', async ({ app, page, server, editor }) => {
  const event = await editor.createEvent((await editor.createVenue()).id);
  await app.launch({ link: `events/${event.id}` });
  await getButton(page, 'Save').click();
  await app.captureScreen('sign-in-email');
  await app.setDevice({ isConnected: false });
  await app.captureScreen('sign-in-offline');
  await app.setDevice({ isConnected: true });
  await page.route('**/auth/request', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await page.getByRole('textbox', { name: 'Email' }).fill(MEMBER_EMAIL);
  await getButton(page, 'Send code').click();
  await app.captureScreen('sign-in-error');

  await requestCode(page);
  const codeInput = page.getByLabel('Six-digit code');
  await codeInput.fill('4821');
  await app.captureScreen('sign-in-code');
  await codeInput.fill('482100');
  await app.captureScreen('sign-in-wrong-code');
  await codeInput.fill(await server.readSignInCode(MEMBER_EMAIL));
  await app.captureScreen('sign-in-name');
  await submitDisplayName(page);
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await app.captureScreen('last-chance-offer');
});

test('Sign in from Account', async ({ app, page }) => {
  await app.launch();
  await getButton(page, 'Account').click();
  await app.captureScreen('sign-in');
  const errors = [{ field: 'email', message: 'cannot receive email' }];
  await page.route('**/auth/request', (route) => route.fulfill({ status: 400, json: { errors } }));
  await page.getByRole('textbox', { name: 'Email' }).fill(LONGEST_EMAIL);
  await getButton(page, 'Send code').click();
  await app.captureScreen('sign-in-refused-address');
});

test('Sign-in link', async ({ app, page, server }) => {
  const link = 'sign-in/AAAAAAAAAAAAAAAAAAAAAA';
  await page.route('**/auth/verify-link', () => undefined, { times: 1 });
  await app.launch({ link });
  await app.captureScreen('sign-in-link-loading');
  await page.route('**/auth/verify-link', (route) => route.abort(), { times: 1 });
  await app.launch({ link });
  await getButton(page, 'Retry').waitFor();
  await app.captureScreen('sign-in-link-offline');
  await app.launch({ link });
  await expect(getButton(page, 'Get a new code')).toBeVisible();
  await app.captureScreen('sign-in-link-expired');
  await app.launch({ link, session: await server.signIn() });
  await app.captureScreen('sign-in-link-signed-in');
});

test('Profile', async ({ app, page, server, editor }) => {
  await app.launch({ session: editor.session });
  await getButton(page, 'Account').click();
  await app.captureScreen('profile-editor');
  await getButton(page, 'Delete account').click();
  await app.captureScreen('profile-delete');

  await app.launch({ session: await server.signIn(LONGEST_EMAIL, LONGEST_NAME) });
  await getButton(page, 'Account').click();
  await getButton(page, 'Edit display name').click();
  await app.captureScreen('profile-name');
  await getButton(page, 'Back').click();
  await app.setDevice({ isConnected: false });
  await app.captureScreen('profile-offline-longest');

  await app.setDevice({ isConnected: true });
  await page.route(`${server.url}/me`, (route) => route.fulfill({ status: 401 }));
  await page.getByRole('switch', { name: 'Last chance' }).click();
  await app.captureScreen('profile-signed-out');
});

test('Saved without events', async ({ app, page, server }) => {
  await app.launch({ link: 'saved' });
  await app.captureScreen('saved-guest');

  await page.route(`${server.url}/saved`, () => undefined);
  await app.launch({ link: 'saved', session: await server.signIn() });
  await app.captureScreen('saved-loading');
  await page.route(`${server.url}/saved`, (route) => route.fulfill({ status: 503 }));
  await app.launch({ link: 'saved' });
  await getButton(page, 'Retry').waitFor();
  await app.captureScreen('saved-error');
  await page.unrouteAll();
  await app.setDevice({ isConnected: false });
  await app.launch({ link: 'saved' });
  await app.captureScreen('saved-not-downloaded');
  await app.setDevice({ isConnected: true });
  await page.getByText('Nothing saved yet').waitFor();
  await app.captureScreen('saved-empty');
});

test('Saved', async ({ app, page, server, editor }) => {
  const session = await server.signIn();
  const museum = await editor.createVenue({ name: 'V&A' });
  const church = await editor.createVenue({ name: 'St Martin-in-the-Fields', category: 'music' });
  const theatre = await editor.createVenue({ name: 'Shakespeare’s Globe', category: 'theatre' });
  const getOneDay = (dayOffset: number) =>
    ({
      kind: 'event',
      startDate: getLondonDate(dayOffset),
      endDate: getLondonDate(dayOffset),
    }) as const;
  const run = await editor.createEvent(museum.id, { endDate: getLondonDate(6) });
  const concert = await editor.createEvent(church.id, {
    ...getOneDay(1),
    title: 'Fauré by Candlelight',
    startTime: '19:30',
  });
  const play = await editor.createEvent(theatre.id, {
    ...getOneDay(33),
    title: 'A Midsummer Night’s Dream',
  });
  const pastEvent = await editor.createEvent(museum.id, {
    ...getOneDay(-23),
    title: 'Winter Lates',
  });
  const longEvent = await editor.createEvent(museum.id, {
    title: buildText(150),
    endDate: getLondonDate(2),
  });
  await saveEvent(server, session, run.id, 'both');
  await saveEvent(server, session, concert.id, 'start');
  await saveEvent(server, session, play.id);
  await saveEvent(server, session, pastEvent.id, 'none');
  await saveEvent(server, session, longEvent.id);
  const body = { status: 'cancelled', updatedAt: play.updatedAt } as const;
  await editor.api.PATCH('/editor/events/{id}', { params: { path: { id: play.id } }, body });

  await app.launch({ link: 'saved', session });
  await getButton(page, `Unsave ${run.title}`).waitFor();
  await app.captureScreen('saved-longest');
  await app.setDevice({ isConnected: false });
  await page.getByRole('button', { name: 'Unsave Drawing the River' }).click();
  await swipeLeft(page.getByRole('button', { name: /^Patterns/ }), 110);
  await app.captureScreen('saved-offline-swiped');
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();
  await app.captureScreen('profile-unsent-changes');
  await app.setDevice({ isConnected: true });
  await app.launch({ link: 'saved' });
  await getButton(page, `Reminder for ${run.title}: Both`).waitFor();
  await app.captureScreen('saved');
  await getButton(page, `Reminder for ${run.title}: Both`).click();
  await app.captureScreen('saved-reminder-sheet');
  await app.launch({ link: `events/${run.id}` });
  await app.captureScreen('event-reminder');
});
