import { screen } from '@testing-library/react-native';

import { buildBusiness } from '@/test/factories/account';
import { buildBooking, buildBookingLead, buildSlot } from '@/test/factories/bookings';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import type { Booking, Plan } from '@/types/api';

const RESCHEDULE_URL = '/bookings/booking-1/reschedule';
const TUESDAY_2_PM = buildSlot('2027-01-12T19:00:00Z');

async function selectAfternoonSlot(booking: Booking, plan: Plan = 'pro') {
  mockApi.onGet('/bookings/booking-1').reply(200, booking);
  mockApi.onGet('/members/owner-1/slots').reply(200, buildPage([TUESDAY_2_PM]));
  mockApi.onPost(RESCHEDULE_URL).reply(200, { ...booking, ...TUESDAY_2_PM });
  const { user } = await renderApp({
    path: 'bookings/booking-1/reschedule',
    business: buildBusiness({ plan }),
  });
  await user.press(await screen.findByRole('radio', { name: '2:00 PM' }));
}

async function moveBooking(booking: Booking, plan?: Plan) {
  await selectAfternoonSlot(booking, plan);
  await pressButton('Move to 2:00 PM');
}

test('moves the booking and keeps its duration', async () => {
  await moveBooking(buildBooking({ end: '2027-01-12T17:00:00Z' }));

  expect(getRequestBodies('post', RESCHEDULE_URL)).toMatchObject([
    { start: '2027-01-12T19:00:00Z', durationMinutes: 120 },
  ]);
});

test('asks for slots that ignore the booking being moved', async () => {
  await moveBooking(buildBooking());

  const request = mockApi.history.get.find(({ url }) => url === '/members/owner-1/slots');
  expect(request?.params.excludeBookingId).toBe('booking-1');
});

test('sends no request on the free plan', async () => {
  await moveBooking(buildBooking(), 'free');

  expect(getRequestBodies('post', RESCHEDULE_URL)).toEqual([]);
});

test('offers a text with the new time when the customer has no email', async () => {
  await moveBooking(buildBooking({ lead: buildBookingLead({ hasEmail: false }) }));

  expect(await screen.findByText(/has moved to Tue, Jan 12 at 2:00 PM/)).toBeOnTheScreen();
});

test('closes without a request when the current time is kept', async () => {
  await selectAfternoonSlot(buildBooking(TUESDAY_2_PM));

  await pressButton('Keep 2:00 PM');

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
  expect(getRequestBodies('post', RESCHEDULE_URL)).toEqual([]);
});
