import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import type { Owner } from './support/api';
import { expect, openApp, test } from './support/fixtures';
import { waitForEmail } from './support/mailbox';
import { completeQuoteForm, getFormUrl, listLeads } from './support/quoteForm';

async function submitRequest(page: Page, owner: Owner, query = '') {
  await page.goto(getFormUrl(owner, 'b') + query);
  await completeQuoteForm(page);
}

// The last offered slot is on the second date, so it stays outside the minimum notice.
async function openOfferedSlot(page: Page) {
  await page
    .getByRole('link', { name: / at \d+:\d+ [AP]M$/ })
    .last()
    .click();
  await expect(page.getByRole('heading', { name: 'Pick a time', exact: true })).toBeVisible();
}

async function confirmBooking(page: Page) {
  await page.getByRole('button', { name: /^Book / }).click();
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
}

async function bookAsCustomer(page: Page, owner: Owner, query?: string) {
  await submitRequest(page, owner, query);
  await openOfferedSlot(page);
  await confirmBooking(page);
}

test.beforeEach(({ owner }) => owner.api.patch('/business', { isSelfBookingEnabled: true }));

test('a self-booking from a campaign link shows in Insights', async ({ page, owner }) => {
  await bookAsCustomer(page, owner, '?utm_source=google&utm_campaign=winter-offer');

  await openApp(page, owner, '/insights');

  const campaignRow = page.getByText('google · winter-offer').locator('..');
  await expect(campaignRow).toContainText('1 booked of 1');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the customer cancels from the confirmation email', async ({ page, owner }) => {
    await bookAsCustomer(page, owner);
    const [lead] = await listLeads(owner);
    const { text } = await waitForEmail(lead.email, 'Manage appointment');

    await page.goto(text.match(/http\S+\/appointment\?token=[\w-]+/)?.[0] ?? '');
    await page.getByRole('link', { name: 'Cancel appointment' }).click();
    await page.getByRole('button', { name: 'Yes, cancel it' }).click();

    await expect(page.getByRole('heading', { name: 'Appointment canceled' })).toBeVisible();
    expect(await owner.api.get('/leads/counts')).toMatchObject({ booked: 0, followup: 1 });
  });

  test('the customer of a Pro business moves the appointment', async ({ page, owner }) => {
    await owner.api.post('/subscription/trial');
    await bookAsCustomer(page, owner);

    await page.getByRole('link', { name: 'Change the time' }).click();
    await page.getByRole('link', { name: 'Later dates' }).click();
    await page.getByText('3:00 PM', { exact: true }).click();
    await page.getByRole('button', { name: /^Move to .* at 3:00 PM$/ }).click();

    await expect(page.getByRole('heading', { name: /at 3:00 PM$/ })).toBeVisible();
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the pages have no axe violations in ${colorScheme} mode`, async ({ page, owner }) => {
    await page.emulateMedia({ colorScheme });

    await submitRequest(page, owner);
    await expectNoAxeViolations(page);

    await openOfferedSlot(page);
    await expectNoAxeViolations(page);

    await confirmBooking(page);
    await expectNoAxeViolations(page);

    await page.getByRole('link', { name: 'Cancel appointment' }).click();
    await expectNoAxeViolations(page);
  });
}
