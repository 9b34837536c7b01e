import { expect, type Page } from '@playwright/test';

import { createApiClient } from './api';

interface MailboxEmail {
  id: string;
  subject: string;
  text: string;
}

/** Waits until the SMTP sink holds an email to `recipient` whose subject or text has `phrase`. */
export async function waitForEmail(recipient: string, phrase: string): Promise<MailboxEmail> {
  async function findEmail() {
    const path = `/dev/mailbox/emails?recipient=${encodeURIComponent(recipient)}`;
    const emails = await createApiClient().get(path);
    return emails.find(({ subject, text }: MailboxEmail) => `${subject}\n${text}`.includes(phrase));
  }

  await expect.poll(findEmail, { message: `email to ${recipient} with "${phrase}"` }).toBeDefined();
  return findEmail();
}

/** Opens the first URL in the email that waitForEmail returns. */
export async function openEmailedLink(page: Page, recipient: string, phrase: string) {
  const { text } = await waitForEmail(recipient, phrase);
  const url = text.match(/http\S+/)?.[0];
  if (!url) throw new Error(`Email to ${recipient} with "${phrase}" contains no URL`);
  await page.goto(url);
}
