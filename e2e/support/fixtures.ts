import { test as base, expect } from '@playwright/test';
import { createAccount } from './account';
import { keepToasts, storeBeforeLeaving } from './patience';

/**
 * `account` is new for each test. `device(options)` gives a page on a browser profile of its own, signed in to it
 * and not yet navigated, so that a test can seed the server or set the clock first. An uncaught error fails the test,
 * as does anything that the content security policy blocks.
 * A toast stays until it is replaced or dismissed, unless `toastsExpire` is set.
 */
export const test = base.extend({
  account: async ({ baseURL }, provide) => provide(await createAccount(baseURL)),
  device: async ({ browser, account }, provide) => {
    const contexts = [];
    const uncaught = [];
    await provide(async ({ toastsExpire = false, ...options } = {}) => {
      const context = await browser.newContext({ storageState: await account.storageState(), ...options });
      contexts.push(context);
      if (!toastsExpire) await context.addInitScript(keepToasts);
      await storeBeforeLeaving(context);
      context.on('weberror', (error) => uncaught.push(error.error().stack));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) uncaught.push(message.text());
      });
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(uncaught).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).tap();
