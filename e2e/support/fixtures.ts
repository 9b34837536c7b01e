import { test as baseTest, type Page } from '@playwright/test';

import { createOwner, generateClientAddress, type Owner } from './api';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ owner: Owner }>({
  extraHTTPHeaders: ({ extraHTTPHeaders }, provideFixture) =>
    provideFixture({ ...extraHTTPHeaders, 'X-Forwarded-For': generateClientAddress() }),
  owner: async ({}, provideFixture) => provideFixture(await createOwner()),
});

/** Opens the app at `path`, signed in with `token`. */
export async function openApp(page: Page, { token }: { token: string }, path = '/') {
  // An empty page on the app's origin gives access to its storage without starting the app.
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/empty');
  await page.evaluate((value) => localStorage.setItem('session-token', value), token);
  await page.goto(path);
}
