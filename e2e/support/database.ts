import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

/** Names the PostgreSQL server. The tests create and drop databases of their own on it. */
const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

export async function runQuery(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named copy of `templateName` and returns its name. */
export async function createDatabase(templateName = 'template0'): Promise<string> {
  const name = `hereabouts_e2e_${randomBytes(6).toString('hex')}`;
  await runQuery(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
  return name;
}

export async function dropDatabase(name: string) {
  await runQuery(getDatabaseUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
}
