import type { Page } from '@playwright/test';

import { createLead } from './support/api';
import { expect, openApp, test } from './support/fixtures';

async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Lead menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test.describe('Lead detail', () => {
  test.beforeEach(async ({ page, owner }) => {
    const lead = await createLead(owner);
    await openApp(page, owner, `/leads/${lead.id}`);
  });

  test('search finds an edited phone number in another format', async ({ page }) => {
    await chooseMenuAction(page, 'Edit details');
    await page.getByRole('textbox', { name: 'Phone' }).fill('(555) 010-0142');
    await page.getByRole('button', { name: 'Save changes' }).click();
    await expect(page.getByRole('link', { name: '(555) 010-0142' })).toBeVisible();

    await page.goto('/leads/search');
    await page.getByRole('searchbox').fill('+1 555 010 0142');

    await expect(page.getByRole('button', { name: 'Call Priya Raman' })).toBeVisible();
  });

  test('moving to Follow-up sets the default reminder', async ({ page }) => {
    await page.getByRole('tab', { name: 'Follow-up' }).click();

    await expect(page.getByRole('button', { name: /9:00.*Next reminder/ })).toBeVisible();
  });

  test('an archived lead leaves the pipeline until it is unarchived', async ({ page }) => {
    await chooseMenuAction(page, 'Archive');
    await page.getByRole('button', { name: /^Lost/ }).click();
    await expect(page.getByRole('tab', { name: 'New, 0' })).toBeVisible();

    await page.goto('/leads/archived');
    await page.getByRole('button', { name: /^Priya Raman/ }).click();
    await page.getByRole('button', { name: 'Unarchive' }).click();

    await expect(page.getByRole('tab', { name: 'New', selected: true })).toBeVisible();
  });

  test('a deleted lead is restored from Recently deleted', async ({ page }) => {
    // Delete asks for confirmation until the lead's bookings have loaded.
    await page.waitForLoadState('networkidle');
    await chooseMenuAction(page, 'Delete');
    await expect(page.getByRole('tab', { name: 'New, 0' })).toBeVisible();

    await page.goto('/leads/deleted');
    await page.getByRole('button', { name: 'Restore' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('tab', { name: 'New, 1' })).toBeVisible();
  });
});

test('a Pro owner adds a manual lead', async ({ page, owner }) => {
  await owner.api.post('/subscription/trial');
  await openApp(page, owner);

  await page.getByRole('button', { name: 'Add lead' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tom Okafor');
  await page.getByRole('textbox', { name: 'Email' }).fill('tom@example.com');
  await page.getByRole('button', { name: 'Save lead' }).click();

  await expect(page.getByRole('heading', { name: 'Tom Okafor' })).toBeVisible();
});
