import { randomUUID } from 'node:crypto';

import { clickButton, sendMessage } from './support/actions';
import { createLead } from './support/api';
import { API_URL } from './support/environment';
import { expect, openApp, test } from './support/fixtures';
import { waitForEmail } from './support/mailbox';

test('acceptance 4: the first message is sent and moves the lead to Contacted', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner);
  await openApp(page, owner, `/leads/${lead.id}`);
  await clickButton(page, 'Message');

  await sendMessage(page, 'Would Wednesday suit?');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await waitForEmail(lead.email, 'Would Wednesday suit?');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Contacted', selected: true })).toBeVisible();
});

test('acceptance 5: an emailed reply appears in the Inbox as unread', async ({
  page,
  context,
  owner,
}) => {
  const lead = await createLead(owner);
  await owner.api.post(`/leads/${lead.id}/messages`, { id: randomUUID(), body: 'Which day?' });
  const email = await waitForEmail(lead.email, 'Which day?');
  await openApp(page, owner, '/inbox');
  const mailbox = await context.newPage();
  await mailbox.goto(`${API_URL}/dev/mailbox?email=${encodeURIComponent(email.id)}`);

  await mailbox.getByRole('textbox', { name: 'Reply' }).fill('Wednesday works.');
  await mailbox.getByRole('button', { name: 'Send reply' }).click();

  const row = page.getByRole('button', { name: /Priya Raman/ });
  await expect(row.getByText('Wednesday works.', { exact: true })).toBeVisible();
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible();
});
