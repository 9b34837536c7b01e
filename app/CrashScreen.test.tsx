import { screen } from '@testing-library/react-native';

import { appendEntry, loadQueue } from '@/services/sendQueue';
import { buildLead } from '@/test/factories/leads';
import { buildQueuedMessage } from '@/test/factories/sendQueue';
import { mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

// Formatting this lead's createdAt throws a RangeError during render.
const MALFORMED_LEAD = buildLead({ createdAt: 'invalid' });

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('replaces the app after a render error', async () => {
  mockLeads(MALFORMED_LEAD);

  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('discards the cached data that caused the error on Restart', async () => {
  mockLeads(MALFORMED_LEAD);
  await renderApp();
  await screen.findByRole('button', { name: 'Restart' });
  mockLeads(buildLead());

  await pressButton('Restart');

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('restarts on Pipeline when the screen of the launch link caused the error', async () => {
  mockApi.onGet('/leads/lead-1').reply(200, MALFORMED_LEAD);
  await renderApp({ path: 'leads/lead-1' });

  await pressButton('Restart');

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('keeps unsent messages on Restart', async () => {
  await appendEntry('user-1', buildQueuedMessage());
  mockApi.onPost().timeout();
  mockLeads(MALFORMED_LEAD);
  await renderApp();

  await pressButton('Restart');

  expect(await loadQueue('user-1')).toEqual([buildQueuedMessage()]);
});
