import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export async function sendMessage(page: Page, body: string) {
  await fillField(page, 'Message', body);
  await clickButton(page, 'Send');
}
