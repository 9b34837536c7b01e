import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { completeQuoteForm, getFormUrl } from './support/quoteForm';

// Keeps the events that follow gtm.js. It runs only if the page's CSP allows the container.
const FAKE_CONTAINER = 'window.containerEvents = window.dataLayer.slice(1);';

async function getContainerEvents(page: Page) {
  await page.waitForLoadState();
  return page.evaluate('window.containerEvents');
}

test.beforeEach(async ({ page, owner }) => {
  await page.route('https://www.googletagmanager.com/**', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: FAKE_CONTAINER }),
  );
  await owner.api.patch('/business', { gtmId: 'GTM-AB12CD' });
  await page.goto(getFormUrl(owner, 'b'));
});

test('a request sends one generate_lead event without personal data', async ({ page }) => {
  await completeQuoteForm(page);

  expect(await getContainerEvents(page)).toEqual([{ event: 'generate_lead' }]);
});

test('reloading the thank-you page sends no event', async ({ page }) => {
  await completeQuoteForm(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Thanks, Priya' })).toBeVisible();
  expect(await getContainerEvents(page)).toEqual([]);
});
