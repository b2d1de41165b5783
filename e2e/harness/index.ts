import { expect, type Page, test as base } from '@playwright/test';

import { type Account, createAccount } from './account';
import { PHONE } from './browser';
import { type LocalServer, startLocalServer } from './server';

export * from './account';
export { LAPTOP, PHONE } from './browser';
export * from './seed';
export * from './steps';
export { expect };

type Fixtures = {
  /** A new free account with no data. The page is not signed in yet. */
  account: Account;
  /** Opens another phone, with storage of its own. */
  newDevice: () => Promise<Page>;
};

export const test = base.extend<Fixtures, { server: LocalServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startLocalServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  account: async ({ server }, use) => use(await createAccount(server.url)),
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    // The browser's own messages, such as that a request failed, have no arguments.
    page.on('console', (message) => {
      if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
  newDevice: async ({ browser, baseURL }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage({ ...PHONE, baseURL });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
