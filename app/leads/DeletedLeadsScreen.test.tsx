import { screen } from '@testing-library/react-native';

import { buildLead } from '@/test/factories/leads';
import { buildPage, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { renderApp } from '@/test/renderApp';

beforeEach(() => mockLeads(buildLead({ deletedAt: '2027-01-08T10:00:00Z' })));

test('shows the days until a lead is purged', async () => {
  await renderApp({ path: 'leads/deleted' });

  expect(await screen.findByText('27 days left')).toBeOnTheScreen();
});

test('removes a restored lead from the list', async () => {
  mockApi.onPost('/leads/lead-1/restore').reply(() => {
    mockApi.onGet('/leads').reply(200, buildPage([]));
    return [200, buildLead()];
  });
  const { user } = await renderApp({ path: 'leads/deleted' });

  await user.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});
