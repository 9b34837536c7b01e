import { addDays, startOfHour } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { clickButton } from './support/actions';
import { createLead } from './support/api';
import { expect, openApp, test } from './support/fixtures';

test('acceptance 8: adding a lead opens Upgrade on the free plan', async ({ page, owner }) => {
  await openApp(page, owner);

  await clickButton(page, 'Add lead');

  await expect(page.getByText('Adding leads by hand is part of Pro.')).toBeVisible();
});

test('acceptance 8: Reschedule opens Upgrade on the free plan', async ({ page, owner }) => {
  const booking = await owner.api.post('/bookings', {
    id: randomUUID(),
    leadId: (await createLead(owner)).id,
    memberId: owner.member.id,
    start: startOfHour(addDays(new Date(), 2)),
    allowOutsideHours: true,
  });
  await openApp(page, owner, `/bookings/${booking.id}`);

  await clickButton(page, 'Reschedule');

  await expect(page.getByText('Rescheduling is part of Pro.')).toBeVisible();
});

test('acceptance 8: Invite opens Upgrade on the free plan', async ({ page, owner }) => {
  await openApp(page, owner, '/members');

  await clickButton(page, 'Invite');

  await expect(page.getByText('Adding staff is part of Pro.')).toBeVisible();
});

test('starting the trial continues to the invitation', async ({ page, owner }) => {
  await openApp(page, owner, '/members');
  await clickButton(page, 'Invite');

  await clickButton(page, 'Start free trial');
  await page.getByRole('textbox', { name: 'Email' }).fill('luis@example.com');
  await clickButton(page, 'Send invitation');

  await expect(page.getByText('7 days left to join')).toBeVisible();
});

test('subscribing continues to the lead form', async ({ page, owner }) => {
  await openApp(page, owner);
  await clickButton(page, 'Add lead');

  await clickButton(page, 'Subscribe now');

  await expect(page).toHaveURL('/leads/new');
});
