import type { Page, Request } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { expect, openApp, test } from './support/fixtures';
import { waitForEmail } from './support/mailbox';
import {
  completeQuoteForm,
  getFormUrl,
  getSendButton,
  listLeads,
  sendQuoteRequest,
} from './support/quoteForm';

async function autofillAddress(page: Page, values: Record<string, string>) {
  const session = await page.context().newCDPSession(page);
  const { result } = await session.send('Runtime.evaluate', {
    expression: 'document.forms[0].elements[0]',
  });
  const { node } = await session.send('DOM.describeNode', { objectId: result.objectId });
  const fields = Object.entries(values).map(([name, value]) => ({ name, value }));
  await session.send('Autofill.trigger', { fieldId: node.backendNodeId, address: { fields } });
}

test('acceptance 2: a request appears under New, and the owner is emailed', async ({
  page,
  context,
  owner,
}) => {
  await openApp(page, owner);
  await expect(page.getByText('No leads yet')).toBeVisible();
  const customerPage = await context.newPage();
  await customerPage.goto(getFormUrl(owner));

  await completeQuoteForm(customerPage);

  await expect(page.getByText('Priya Raman', { exact: true })).toBeVisible({ timeout: 10_000 });
  expect(await listLeads(owner)).toMatchObject([{ stage: 'new', source: 'link' }]);
  await waitForEmail(owner.email, 'New request');
});

test('acceptance 3: a request with no email or phone shows an error', async ({ page, owner }) => {
  await page.goto(getFormUrl(owner));
  await page.getByLabel('Name').fill('Priya Raman');

  await getSendButton(page).click();

  await expect(page.getByRole('alert')).toHaveText('Add an email or a phone number.');
  expect(await listLeads(owner)).toEqual([]);
});

test('a phone number corrected after Back is saved', async ({ page, owner }) => {
  await page.goto(getFormUrl(owner));
  await page.getByLabel('Phone').fill('555 010 0141');
  await completeQuoteForm(page);

  await page.goBack();
  await page.getByLabel('Phone').fill('555 010 0142');
  await sendQuoteRequest(page);

  expect(await listLeads(owner)).toContainEqual(expect.objectContaining({ phone: '555 010 0142' }));
});

test('browser autofill leaves the honeypot empty', async ({ page, owner }) => {
  await page.goto(getFormUrl(owner));

  await autofillAddress(page, {
    NAME_FULL: 'Priya Raman',
    EMAIL_ADDRESS: 'priya@example.com',
    PHONE_HOME_WHOLE_NUMBER: '5550100142',
    COMPANY_NAME: 'Raman Ltd',
    ADDRESS_HOME_STREET_ADDRESS: '12 High Street',
  });

  await expect(page.getByLabel('Email')).toHaveValue('priya@example.com');
  await expect(page.getByLabel('Leave blank')).toHaveValue('');
});

test('the form transfers at most 25 kB in at most 4 requests', async ({ page, owner }) => {
  await owner.api.patch('/business', { isPhotoUploadEnabled: true });
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));

  await page.goto(getFormUrl(owner), { waitUntil: 'networkidle' });

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const totalBytes = sizes.reduce((total, size) => total + size.responseBodySize, 0);
  expect(requests.length).toBeLessThanOrEqual(4);
  expect(totalBytes).toBeLessThanOrEqual(25_000);
});

test('an uploaded photo shows on Lead detail', async ({ page, owner }) => {
  await owner.api.patch('/business', { isPhotoUploadEnabled: true });
  await page.goto(getFormUrl(owner));
  await page.getByLabel('Photos').setInputFiles('server/tests/form/kitchen.heic');
  await completeQuoteForm(page);
  const [lead] = await listLeads(owner);

  await openApp(page, owner, `/leads/${lead.id}`);

  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
});

test('an oversized photo is refused before it is uploaded', async ({ page, owner }) => {
  await owner.api.patch('/business', { isPhotoUploadEnabled: true });
  await page.goto(getFormUrl(owner));
  const photoInput = page.getByLabel('Photos');

  await photoInput.setInputFiles({
    name: 'sink.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(11 * 1024 * 1024),
  });

  await expect(photoInput).toHaveJSProperty('validationMessage', 'sink.jpg is over 10 MB.');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the form saves the lead with its campaign', async ({ page, owner }) => {
    await page.goto(`${getFormUrl(owner, 'b')}?utm_source=flyer`);

    await completeQuoteForm(page);

    expect(await listLeads(owner)).toMatchObject([
      { source: 'page', utm: { utm_source: 'flyer' } },
    ]);
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`accessibility in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test.beforeEach(async ({ page, owner }) => {
      const fields = ['text', 'longtext', 'select', 'date'].map((type) => ({
        label: type,
        type,
        options: ['Weekly', 'Deep'],
      }));
      await owner.api.put('/form', { fields, thankYouText: 'We reply within a day.' });
      await owner.api.patch('/business', { isPhotoUploadEnabled: true, phone: '555 010 0100' });
      await page.goto(getFormUrl(owner));
    });

    test('the form has no axe violations', async ({ page }) => {
      await expectNoAxeViolations(page);
    });

    test('the form with errors has no axe violations', async ({ page }) => {
      await getSendButton(page).click();
      await expect(page.getByText('Fill this in.')).toBeVisible();

      await expectNoAxeViolations(page);
    });

    test('the thank-you page has no axe violations', async ({ page }) => {
      await completeQuoteForm(page);

      await expectNoAxeViolations(page);
    });

    test('the not-found page has no axe violations', async ({ page }) => {
      await page.goto(`${page.url()}-unknown`);
      await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();

      await expectNoAxeViolations(page);
    });
  });
}
