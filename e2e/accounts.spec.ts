import type { Page } from '@playwright/test';

import { clickButton, fillField } from './support/actions';
import { generateEmail, PASSWORD } from './support/api';
import { expect, openApp, test } from './support/fixtures';
import { openEmailedLink } from './support/mailbox';

async function requestMagicLink(page: Page, buttonLabel: string, email: string) {
  await page.goto('/');
  await clickButton(page, buttonLabel);
  await fillField(page, 'Email', email);
  await clickButton(page, 'Send link');
}

async function signIn(page: Page, email: string, password: string) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

test('acceptance 1: a new business has an empty Pipeline that leads to Share', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Create an account');
  await fillField(page, 'Email', generateEmail('sam'));
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Create account');

  await fillField(page, 'Business name', 'Whitlock Gardens');
  await fillField(page, 'Your name', 'Sam Whitlock');
  await clickButton(page, 'Create business');

  for (const stage of ['New', 'Contacted', 'Follow-up', 'Booked']) {
    await expect(page.getByLabel(`${stage}, 0`)).toBeVisible();
  }
  await expect(page.getByRole('heading', { name: 'No leads yet' })).toBeVisible();

  await clickButton(page, 'Share your form');

  await expect(page.getByText('/f/whitlock-gardens')).toBeVisible();
});

test('an emailed magic link signs the owner in', async ({ page, owner }) => {
  await requestMagicLink(page, 'Email me a sign-in link', owner.email);

  await openEmailedLink(page, owner.email, 'Sign in to Porchlight');
  // The link verifies the address, which revokes the sign-up password and offers a new one.
  await clickButton(page, 'Not now');

  await expect(page.getByRole('heading', { name: 'Pipeline' })).toBeVisible();
});

test('a password chosen through an emailed link signs the owner in', async ({ page, owner }) => {
  await requestMagicLink(page, 'Forgot password?', owner.email);
  await openEmailedLink(page, owner.email, 'Reset your Porchlight password');
  await fillField(page, 'New password', 'a brand new password');
  await clickButton(page, 'Save password');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, owner.email, 'a brand new password');

  await expect(page.getByRole('heading', { name: 'Pipeline' })).toBeVisible();
});

test('a verification link completes after signing in', async ({ page, owner }) => {
  await openEmailedLink(page, owner.email, 'Verify your email');

  await clickButton(page, 'Continue to sign in');
  await signIn(page, owner.email, PASSWORD);

  await expect(page.getByRole('heading', { name: 'No leads yet' })).toBeVisible();
  await expect(page.getByText('Verify your email')).toBeHidden();
});

test("deleting the owner's account ends its session", async ({ page, owner }) => {
  await openApp(page, owner, '/settings');
  await clickButton(page, 'Delete account');

  await fillField(page, 'Type "DELETE" to confirm', 'DELETE');
  await clickButton(page, 'Delete account and business');

  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expect(owner.api.get('/me')).rejects.toThrow('401');
});
