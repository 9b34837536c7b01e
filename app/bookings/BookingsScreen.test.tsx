import { screen } from '@testing-library/react-native';

import { setDeviceConnected } from '@/test/device';
import { buildOwner, buildStaff } from '@/test/factories/account';
import { buildBooking, buildBookingLead } from '@/test/factories/bookings';
import { buildPage, mockApi } from '@/test/mockApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import type { Booking } from '@/types/api';

const OWNER_BOOKING = buildBooking({ start: '2027-01-11T15:00:00Z' });
const STAFF_BOOKING = buildBooking({
  id: 'booking-2',
  start: '2027-01-11T19:00:00Z',
  memberId: 'staff-1',
  lead: buildBookingLead({ name: 'Grace Abbott' }),
});

function openBookings(bookings: Booking[]) {
  mockApi.onGet('/bookings').reply(200, buildPage(bookings));
  return renderApp({ path: 'bookings', members: [buildOwner(), buildStaff()] });
}

test("shows today's bookings with their time and member", async () => {
  await openBookings([STAFF_BOOKING]);

  expect(
    await screen.findByRole('button', { name: 'Grace Abbott · 2:00–3:00 PM · Luis' }),
  ).toBeOnTheScreen();
});

test('shows the bookings of the selected date only', async () => {
  const { user } = await openBookings([STAFF_BOOKING, buildBooking()]);

  await user.press(await screen.findByRole('radio', { name: 'Tuesday, January 12, 1 booking' }));

  expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
  expect(screen.queryByText('Grace Abbott')).toBeNull();
});

test("marks the current time on today's timeline", async () => {
  jest.setSystemTime(new Date('2027-01-11T17:30:00Z'));

  await openBookings([OWNER_BOOKING]);

  expect(await screen.findByLabelText('Current time')).toBeOnTheScreen();
});

test('filters by member', async () => {
  const { user } = await openBookings([OWNER_BOOKING, STAFF_BOOKING]);

  await user.press(await screen.findByRole('button', { name: 'Filter by team member' }));
  await user.press(screen.getByRole('radio', { name: 'Luis Ortega' }));

  expect(screen.getByText('Grace Abbott')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('groups the list by day', async () => {
  const { user } = await openBookings([STAFF_BOOKING, buildBooking()]);

  await user.press(await screen.findByRole('tab', { name: 'List' }));

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

test("marks a removed member's booking as needing someone", async () => {
  await openBookings([{ ...STAFF_BOOKING, member: { name: 'Luis Ortega', status: 'removed' } }]);

  expect(await screen.findByText('Needs someone')).toBeOnTheScreen();
});

test('opens Pipeline from an empty day', async () => {
  const { user } = await openBookings([]);

  await user.press(await screen.findByRole('button', { name: 'See your leads' }));

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('opens a booking offline in a week that was never viewed', async () => {
  const { user } = await openBookings([buildBooking({ start: '2027-01-18T15:00:00Z' })]);
  await screen.findByText('Nothing booked');
  await setDeviceConnected(false);

  await user.press(screen.getByRole('button', { name: 'Next week' }));
  await user.press(await screen.findByRole('button', { name: /Priya Raman/ }));

  expect(await screen.findByText('41 Birch Avenue')).toBeOnTheScreen();
});

test('opens the next booked day from an empty day', async () => {
  await openBookings([buildBooking({ start: '2027-01-20T15:00:00Z' })]);

  await pressButton('Go to that day');

  expect(await screen.findByRole('radio', { name: /January 20/ })).toBeChecked();
});

test('shows no time on the card of a 15-minute booking', async () => {
  await openBookings([{ ...OWNER_BOOKING, end: '2027-01-11T15:15:00Z' }]);

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  expect(screen.queryByText('10:00–10:15 AM')).toBeNull();
});

test('colors bookings by member', async () => {
  await openBookings([OWNER_BOOKING, STAFF_BOOKING]);

  await screen.findByText('Luis');

  expect(screen.getByText('You')).toHaveStyle({ color: '#346556' });
  expect(screen.getByText('Luis')).toHaveStyle({ color: '#1D4ED8' });
});
