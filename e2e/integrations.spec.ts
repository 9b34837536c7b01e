import type { Page } from '@playwright/test';

import { connectCalendar } from './support/calendar';
import { API_URL } from './support/environment';
import { expect, openApp, test } from './support/fixtures';

async function saveContainerId(page: Page, containerId: string) {
  await page.getByLabel('Container ID').fill(containerId);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance 12: Tag Manager refuses "ABC" and saves "GTM-AB12CD"', async ({ page, owner }) => {
  await openApp(page, owner, '/integrations');

  await saveContainerId(page, 'ABC');
  await expect(page.getByText(/Use GTM- followed by/)).toBeVisible();

  await saveContainerId(page, 'GTM-AB12CD');
  await expect(page.getByText('Container ID saved')).toBeVisible();
  expect((await owner.api.get('/me')).business.gtmId).toBe('GTM-AB12CD');
});

test('connects Google Calendar through the consent page', async ({ page, owner }) => {
  await openApp(page, owner, '/integrations');

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Connect Google Calendar' }).click();
  const consentPage = await popupPromise;
  await consentPage.getByLabel('Account').fill(owner.email);
  await consentPage.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText('Connected', { exact: true })).toBeVisible({ timeout: 30_000 });
});

test('shows Reconnect after access is revoked at Google', async ({ page, request, owner }) => {
  await connectCalendar(owner);
  await request.post(`${API_URL}/dev/google/revocations`, { form: { account: owner.email } });
  await openApp(page, owner, '/integrations');

  await page.getByRole('switch', { name: 'Block busy times' }).click();

  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
});
