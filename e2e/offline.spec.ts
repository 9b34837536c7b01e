import type { Page } from '@playwright/test';

import { sendMessage } from './support/actions';
import { createLead, type Owner } from './support/api';
import { SERVER_ENVIRONMENT } from './support/environment';
import { expect, openApp, test } from './support/fixtures';
import { waitForEmail } from './support/mailbox';

const MESSAGE_BODY = 'We bring everything.';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function openConversation(page: Page, owner: Owner) {
  const lead = await createLead(owner);
  await openApp(page, owner, `/leads/${lead.id}/messages`);
  await waitForPersistedLead(page, lead.id);
  return lead;
}

async function waitForPersistedLead(page: Page, leadId: string) {
  await page.waitForFunction(
    (id) => localStorage.getItem('query-cache')?.includes(`"id":"${id}"`),
    leadId,
  );
}

/** Unlike the browser's offline mode, this still lets the app's own files reload. */
async function blockApiRequests(page: Page) {
  await page.route(
    ({ port }) => port === SERVER_ENVIRONMENT.API_PORT,
    (route) => route.abort(),
  );
}

test('acceptance 11: an offline message is Pending, then Sent after reconnecting', async ({
  page,
  context,
  owner,
}) => {
  const lead = await openConversation(page, owner);
  await context.setOffline(true);

  await sendMessage(page, MESSAGE_BODY);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await context.setOffline(false);

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await waitForEmail(lead.email, MESSAGE_BODY);
});

test('acceptance 11: a pending message survives a reload', async ({ page, owner }) => {
  const lead = await openConversation(page, owner);
  await blockApiRequests(page);
  await sendMessage(page, MESSAGE_BODY);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await expect(getVisibleText(page, /^Offline\. 1 message/)).toBeVisible();
  await page.unrouteAll();

  await expect(getVisibleText(page, 'Sent')).toBeVisible({ timeout: 20_000 });
  await waitForEmail(lead.email, MESSAGE_BODY);
});

test('a lost response causes no duplicate message', async ({ page, owner }) => {
  const lead = await openConversation(page, owner);
  const threadPath = `/leads/${lead.id}/messages`;
  await page.route(`**${threadPath}`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
    sendMessage(page, MESSAGE_BODY),
  ]);
  await page.unrouteAll({ behavior: 'wait' });

  await Promise.all([page.waitForResponse((response) => response.status() === 201), page.reload()]);

  expect((await owner.api.get(threadPath)).items).toHaveLength(1);
});

test('an offline stage change reaches the server after reconnecting', async ({
  page,
  context,
  owner,
}) => {
  const lead = await createLead(owner);
  await openApp(page, owner, `/leads/${lead.id}`);
  await waitForPersistedLead(page, lead.id);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Follow-up', exact: true }).click();
  await expect(getVisibleText(page, /^Offline\. 1 update/)).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => owner.api.get(`/leads/${lead.id}`)).toMatchObject({ stage: 'followup' });
});
