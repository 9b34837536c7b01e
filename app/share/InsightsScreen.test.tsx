import { screen } from '@testing-library/react-native';

import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import type { Insights } from '@/types/api';

function buildInsights(overrides: Partial<Insights> = {}): Insights {
  return {
    leadCount: 52,
    bookedCount: 23,
    waitingCount: 4,
    conversionRate: 23 / 52,
    medianFirstResponseSeconds: 830,
    days: [{ date: '2027-01-11', leadCount: 52 }],
    sources: [{ source: 'page', leadCount: 52, bookedCount: 23 }],
    campaigns: [{ source: 'google', campaign: 'winter-offer', leadCount: 24, bookedCount: 13 }],
    ...overrides,
  };
}

function renderInsights(overrides?: Partial<Insights>) {
  mockApi.onGet('/insights', { params: { dayCount: 30 } }).reply(200, buildInsights(overrides));
  return renderApp({ path: 'insights' });
}

test('shows the conversion rate as a percentage', async () => {
  await renderInsights();

  expect(await screen.findByText('44%')).toBeOnTheScreen();
});

test('shows the median first response in minutes', async () => {
  await renderInsights();

  expect(await screen.findByText('14 min')).toBeOnTheScreen();
});

test('shows the bookings of each campaign', async () => {
  await renderInsights();

  expect(await screen.findByLabelText('google · winter-offer: 13 booked of 24')).toBeOnTheScreen();
});

test('loads the chosen period', async () => {
  mockApi
    .onGet('/insights', { params: { dayCount: 7 } })
    .reply(200, buildInsights({ conversionRate: 0.5 }));
  const { user } = await renderInsights();

  await user.press(await screen.findByRole('tab', { name: '7 days' }));

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('opens Share from the empty state', async () => {
  const { user } = await renderInsights({ leadCount: 0 });

  await user.press(await screen.findByRole('button', { name: 'Share your form' }));

  expect(await screen.findByRole('heading', { name: 'Share' })).toBeOnTheScreen();
});

test('passes the export to the share sheet', async () => {
  const bytes = new Uint8Array([65, 44, 66]);
  mockApi.onGet('/leads/export').reply(200, bytes.buffer);
  const { user, services } = await renderInsights();

  await user.press(await screen.findByRole('button', { name: 'Export all leads' }));

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    filename: 'maple-cleaning-leads.csv',
    mimeType: 'text/csv',
    bytes,
  });
});
