import { expect, type FrameLocator, type Page } from '@playwright/test';

import { generateEmail, type Owner } from './api';
import { API_URL } from './environment';

export function getFormUrl(owner: Owner, prefix: 'f' | 'b' = 'f') {
  return `${API_URL}/${prefix}/${owner.business.slug}`;
}

export function getSendButton(form: Page | FrameLocator) {
  return form.getByRole('button', { name: 'Send request' });
}

/** Sends the form as it is filled in, and waits for the thank-you page. */
export async function sendQuoteRequest(form: Page | FrameLocator) {
  await getSendButton(form).click();
  await expect(form.getByRole('heading', { name: 'Thanks, Priya' })).toBeVisible();
}

export async function completeQuoteForm(form: Page | FrameLocator) {
  await form.getByLabel('Name').fill('Priya Raman');
  await form.getByLabel('Email').fill(generateEmail('priya'));
  await sendQuoteRequest(form);
}

export async function listLeads(owner: Owner) {
  return (await owner.api.get('/leads')).items;
}
