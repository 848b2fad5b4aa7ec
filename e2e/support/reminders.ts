import { expect } from '@playwright/test';

import { MEMBER_EMAIL, type Email, type Server } from './server';

/** Delivers what is due at `time`, a London `YYYY-MM-DDTHH:MM`, and returns the member's new emails. */
export async function deliverDueEmails(server: Server, time: string): Promise<Email[]> {
  const previousCount = (await server.listEmails(MEMBER_EMAIL)).length;
  const response = await fetch(`${server.mailboxUrl}/deliver?at=${time}`, { method: 'POST' });
  expect(response.status).toBe(200);
  return (await server.listEmails(MEMBER_EMAIL)).slice(previousCount);
}
