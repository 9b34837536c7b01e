import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test as baseTest } from './support/fixtures';
import { completeQuoteForm, getSendButton, listLeads } from './support/quoteForm';

type OpenWebsite = (body: string, query?: string) => Promise<unknown>;

// In a sandbox without allow-same-origin, no frame can use cookies or browser storage.
const WEBSITE_HEADERS = {
  'Content-Type': 'text/html',
  'Content-Security-Policy': 'sandbox allow-scripts allow-forms',
};

const test = baseTest.extend<{ snippet: string; openWebsite: OpenWebsite }>({
  viewport: { width: 375, height: 667 },

  /** The embed snippet of a form with 10 custom fields. */
  snippet: async ({ owner }, provideFixture) => {
    const fields = Array.from({ length: 10 }, (_, index) => ({
      label: `Question ${index + 1}`,
      type: 'text',
    }));
    const form = await owner.api.put('/form', { fields, thankYouText: 'We reply within a day.' });
    await provideFixture(form.embedSnippet);
  },

  /** Opens `body` as a page of the business's own website, on another origin. */
  openWebsite: async ({ page }, provideFixture) => {
    let html = '';
    const server = createServer((_request, response) =>
      response.writeHead(200, WEBSITE_HEADERS).end(html),
    );
    await once(server.listen(0, 'localhost'), 'listening');
    const address = server.address();
    if (typeof address !== 'object' || !address) throw new Error('server has no TCP address');

    await provideFixture((body, query = '') => {
      html = `<!doctype html>${body}`;
      return page.goto(`http://localhost:${address.port}/${query}`);
    });
    server.close();
  },
});

test('the embed saves the campaign of its parent page', async ({
  page,
  owner,
  snippet,
  openWebsite,
}) => {
  await openWebsite(snippet, '?utm_source=google&gclid=abc');

  await completeQuoteForm(page.frameLocator('iframe'));

  expect(await listLeads(owner)).toMatchObject([
    { source: 'embed', utm: { utm_source: 'google', gclid: 'abc' } },
  ]);
});

test('the embed grows until all 10 fields are visible', async ({ page, snippet, openWebsite }) => {
  await openWebsite(snippet);

  const root = page.frameLocator('iframe').locator('html');
  const measureOverflow = () =>
    root.evaluate((html) => [
      html.scrollWidth - html.clientWidth,
      html.scrollHeight - html.clientHeight,
    ]);
  await expect.poll(measureOverflow).toEqual([0, 0]);
});

test('the embed scrolls its thank-you into view', async ({ page, snippet, openWebsite }) => {
  await openWebsite(`${snippet}<div style="height: 3000px"></div>`);
  const form = page.frameLocator('iframe');

  await completeQuoteForm(form);

  await expect(form.getByRole('heading', { name: 'Thanks, Priya' })).toBeInViewport();
});

test('the embed scrolls and submits without its script', async ({
  page,
  owner,
  snippet,
  openWebsite,
}) => {
  await openWebsite(snippet.replace(/<script.*<\/script>/, ''));
  const form = page.frameLocator('iframe');

  await form.getByLabel('Name').hover();
  await page.mouse.wheel(0, 1000);
  await expect(form.getByLabel('Question 8')).toBeInViewport();
  await completeQuoteForm(form);

  expect(await listLeads(owner)).toHaveLength(1);
});

test("the embed scrolls and submits in a site builder's fixed-height frame", async ({
  page,
  owner,
  snippet,
  openWebsite,
}) => {
  await openWebsite(`<iframe width="350" height="400" srcdoc='${snippet}'></iframe>`);
  const form = page.frameLocator('iframe').frameLocator('iframe');

  await form.getByLabel('Name').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getSendButton(form)).toBeInViewport();
  await completeQuoteForm(form);

  expect(await listLeads(owner)).toHaveLength(1);
});
