import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectNoAxeViolations(page: Page) {
  await page.waitForLoadState();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations).toEqual([]);
}
