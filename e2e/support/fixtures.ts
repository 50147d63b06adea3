import { test as baseTest, expect } from '@playwright/test';

export const test = baseTest.extend({
  /**
   * `openApp(user, path)` opens the preview in a browser context of its own, as one phone, and returns its page.
   * A null `user` is signed out. `beforeLoad(page)` can intercept the first requests. An uncaught error in the page
   * fails the test.
   */
  async openApp({ browser }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, path = '/', { beforeLoad } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      if (user)
        await page.addInitScript(storeSessionOnce, JSON.stringify({ token: user.token, account: user.account }));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

function storeSessionOnce(secret) {
  if (window !== top || sessionStorage.getItem('isSessionStored')) return;
  sessionStorage.setItem('isSessionStored', 'true');
  sessionStorage.setItem('secret', secret);
}

export { expect };
