import { createLead } from './support/api';
import { expect, openApp, test } from './support/fixtures';

test('Done clears the default reminder of a Follow-up lead', async ({ page, owner }) => {
  const lead = await createLead(owner);
  await owner.api.patch(`/leads/${lead.id}`, { stage: 'followup' });
  await openApp(page, owner, '/reminders');

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('No reminders')).toBeVisible();
});

test('a new lead reaches the push service of the open app', async ({ page, owner }) => {
  await Promise.all([page.waitForResponse(/\/devices\/.+\/notifications/), openApp(page, owner)]);

  const [logMessage] = await Promise.all([
    page.waitForEvent('console', (message) => message.text().startsWith('Push: show')),
    createLead(owner),
  ]);

  expect(logMessage.text()).toContain('Priya Raman');
});
