import { screen } from '@testing-library/react-native';

import { buildBooking } from '@/test/factories/bookings';
import { buildLead } from '@/test/factories/leads';
import { buildPage, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const FOUR_DATES = ['2027-01-12', '2027-01-19', '2027-01-26', '2027-02-02'];

async function openBookedLead(dates: string[]) {
  const bookings = dates.map((date) => buildBooking({ id: date, start: `${date}T15:00:00Z` }));
  mockLeads(buildLead({ stage: 'booked' }));
  mockApi.onGet('/bookings').reply(200, buildPage(bookings));
  await renderApp({ path: 'leads/lead-1' });
  await screen.findByRole('heading', { name: 'Bookings' });
}

test('lists three bookings at first', async () => {
  await openBookedLead(FOUR_DATES);

  expect(screen.getAllByText('10:00–11:00 AM')).toHaveLength(3);
});

test('lists every booking after Show all', async () => {
  await openBookedLead(FOUR_DATES);

  await pressButton('Show all');

  expect(screen.getAllByText('10:00–11:00 AM')).toHaveLength(4);
});

test.each([
  { date: '2027-01-12', expectedLabel: 'Book another appointment' },
  { date: '2027-01-08', expectedLabel: 'Book appointment' },
])('offers "$expectedLabel" with a booking on $date', async ({ date, expectedLabel }) => {
  await openBookedLead([date]);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
