import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import serveStaticFiles from 'serve-handler';

import { createDatabase, dropDatabase } from './database';
import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY, SERVER_BINARY } from './paths';
import { startServer } from './server';

function runCommand(command: string, args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return promisify(execFile)(command, args, { cwd: PROJECT_DIRECTORY, env });
}

/** Returns the name of a migrated database, with its postcodes, for each test to copy. */
async function createTemplateDatabase(): Promise<string> {
  await runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev']);
  const name = await createDatabase();
  const server = await startServer(name, 'empty');
  await server.stop();
  return name;
}

/** `E2E_SKIP_EXPORT=1` reuses the last export, which is quicker when only tests have changed. */
async function exportPreview() {
  if (!process.env.E2E_SKIP_EXPORT) {
    await runCommand('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  }
}

export default async function setUpEnvironment() {
  await exportPreview();
  const templateName = await createTemplateDatabase();
  const previewServer = createServer((request, response) =>
    serveStaticFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');

  process.env.E2E_TEMPLATE_DATABASE = templateName;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await dropDatabase(templateName);
  };
}
