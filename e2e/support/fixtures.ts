import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { createDatabase, dropDatabase } from './database';
import { createEditor, type Editor } from './editor';
import { startServer, type Catalog, type Server } from './server';

interface Fixtures {
  /** `test.use({ catalog: 'sample' })` starts from the sample catalogue. */
  catalog: Catalog;
  /** A server, database and mailbox that belong to this test alone. */
  server: Server;
  editor: Editor;
  /** Also fails the test on an uncaught error in the app. */
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  catalog: ['empty', { option: true }],

  server: async ({ catalog }, use) => {
    const databaseName = await createDatabase(process.env.E2E_TEMPLATE_DATABASE);
    try {
      const server = await startServer(databaseName, catalog);
      await use(server);
      await server.stop();
    } finally {
      await dropDatabase(databaseName);
    }
  },

  editor: async ({ server }, use) => {
    await use(await createEditor(server));
  },

  app: async ({ page, server }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page, process.env.E2E_PREVIEW_URL ?? '', server.url));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
