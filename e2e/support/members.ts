import type { Locator, Page } from '@playwright/test';

import type { ReminderChoice, Session } from '../../src/api/types';

import { MEMBER_EMAIL, requireData, type Server } from './server';

const SWIPE_STEP_COUNT = 10;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Submits the email step of an open Sign in screen. */
export async function requestCode(page: Page, email = MEMBER_EMAIL) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
}

/** Completes an open Sign in screen as a new member. */
export async function signUp(page: Page, server: Server, email = MEMBER_EMAIL) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode(email));
  await submitDisplayName(page);
}

export async function submitDisplayName(page: Page) {
  await page.getByRole('textbox', { name: 'Display name' }).fill('Test Member');
  await getButton(page, 'Continue').click();
}

export function saveEvent(
  server: Server,
  session: Session,
  eventId: string,
  reminder?: ReminderChoice,
) {
  const options = { params: { path: { eventId } }, body: { reminder } };
  return requireData(server.createApi(session).PUT('/saved/{eventId}', options));
}

/** Swipes `target` to the left with touch events, since a mouse drag also presses it. */
export async function swipeLeft(target: Locator, distance: number) {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error('swipeLeft: target has no bounding box');
  const page = target.page();
  const client = await page.context().newCDPSession(page);
  const startX = box.x + box.width * 0.8;
  const y = box.y + box.height / 2;
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX - (distance * step) / SWIPE_STEP_COUNT, y }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
