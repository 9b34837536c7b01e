import type { Page } from '@playwright/test';

import { createLead, generateEmail, type Owner } from './support/api';
import { expect, openApp, test } from './support/fixtures';
import { openEmailedLink } from './support/mailbox';

/** Invites a staff member, joins in `page` through the emailed link, and returns the member. */
async function joinAsStaff(page: Page, owner: Owner) {
  const email = generateEmail('luis');
  await owner.api.post('/subscription/trial');
  const member = await owner.api.post('/members/invitations', { email });

  await openEmailedLink(page, email, 'Join Birch Cleaning');
  await page.getByLabel('Your name').fill('Luis Ortega');
  await page.getByRole('button', { name: 'Join' }).click();
  await page.getByRole('heading', { name: 'Choose a password' }).waitFor();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('heading', { name: 'Pipeline' }).waitFor();
  return member;
}

test('acceptance 10: staff see only the lead assigned to them', async ({ page, owner }) => {
  const assignedLead = await createLead(owner, 'Priya Raman');
  await createLead(owner, 'Noah Becker');
  await createLead(owner, 'Grace Abbott');
  const staff = await joinAsStaff(page, owner);

  await owner.api.patch(`/leads/${assignedLead.id}`, { assigneeId: staff.id });

  const leadNames = page.getByText(/^(Priya Raman|Noah Becker|Grace Abbott)$/);
  await expect(leadNames).toHaveText(['Priya Raman']);
});

test('removing a member signs them out at once', async ({ page, browser, owner }) => {
  const staffPage = await browser.newPage();
  await joinAsStaff(staffPage, owner);
  await openApp(page, owner, '/members');

  await page.getByRole('button', { name: 'Luis Ortega' }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(staffPage.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await staffPage.close();
});
