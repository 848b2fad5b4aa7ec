import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import createClient from 'openapi-fetch';

import type { paths } from '../../src/api/schema';
import type { Session } from '../../src/api/types';

import { getDatabaseUrl, runQuery } from './database';
import { SERVER_BINARY } from './paths';

export const MEMBER_EMAIL = 'member@example.com';
export const EDITOR_EMAIL = 'editor@example.com';

const READINESS_POLL_INTERVAL_MS = 50;

export type Catalog = 'empty' | 'sample';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Returns the body of a successful client call, and fails the test with the problem otherwise. */
export async function requireData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

async function getFreeAddress(): Promise<string> {
  return `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
}

async function isReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/readyz`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Runs the server's dev entry point on `databaseName` and waits until it is ready. */
export async function startServer(databaseName: string, catalog: Catalog) {
  const env = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    HTTP_ADDR: await getFreeAddress(),
    MAILBOX_ADDR: await getFreeAddress(),
    SMTP_ADDR: '127.0.0.1:0',
  };
  const url = `http://${env.HTTP_ADDR}`;
  const mailboxUrl = `http://${env.MAILBOX_ADDR}`;
  const child = spawn(SERVER_BINARY, catalog === 'empty' ? ['-empty'] : [], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  while (!(await isReady(url))) {
    if (child.exitCode !== null) {
      throw new Error(`The dev server exited with code ${child.exitCode} before it was ready`);
    }
    await delay(READINESS_POLL_INTERVAL_MS);
  }

  /** Returns an API client for `session`, or a guest's client without one. */
  function createApi(session?: Session) {
    const headers = session && { Authorization: `Bearer ${session.token}` };
    return createClient<paths>({ baseUrl: url, headers });
  }

  /** Returns the emails sent to `address`, oldest first. */
  async function listEmails(address: string): Promise<Email[]> {
    const response = await fetch(`${mailboxUrl}/messages?to=${encodeURIComponent(address)}`);
    return (await response.json()) as Email[];
  }

  /** Waits for an email to `address`, and returns the code in the latest one. */
  async function readSignInCode(address: string): Promise<string> {
    await expect.poll(() => listEmails(address)).not.toEqual([]);
    return (await listEmails(address)).at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? '';
  }

  /** Signs in through the code flow and sets a display name. An address gets one code a minute. */
  async function signIn(email = MEMBER_EMAIL, displayName = 'Test Member'): Promise<Session> {
    const api = createApi();
    const { challengeId } = await requireData(api.POST('/auth/request', { body: { email } }));
    const body = { challengeId, code: await readSignInCode(email) };
    const session = await requireData(api.POST('/auth/verify', { body }));
    const user = await requireData(createApi(session).PATCH('/me', { body: { displayName } }));
    return { token: session.token, user };
  }

  return {
    url,
    mailboxUrl,
    createApi,
    listEmails,
    readSignInCode,
    signIn,
    runQuery: (sql: string, values?: unknown[]) => runQuery(env.DATABASE_URL, sql, values),
    async stop() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
