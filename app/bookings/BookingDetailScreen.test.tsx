import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOwner, buildStaff } from '@/test/factories/account';
import { buildBooking, buildBookingLead } from '@/test/factories/bookings';
import { buildLead } from '@/test/factories/leads';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { pressButton } from '@/test/pressButton';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

const DISMISS_URL = '/bookings/booking-1/dismiss';
const RESCHEDULE_URL = '/bookings/booking-1/reschedule';
const PAST_BOOKING = buildBooking({ start: '2027-01-08T15:00:00Z' });

async function openBooking(booking = buildBooking(), options: RenderAppOptions = {}) {
  mockApi.onGet('/bookings/booking-1').reply(200, booking);
  mockApi.onGet('/leads/lead-1').reply(200, buildLead({ stage: 'booked' }));
  mockApi.onPost(DISMISS_URL).reply(200, { ...booking, status: 'dismissed' });
  const { user } = await renderApp({
    path: 'bookings/booking-1',
    members: [buildOwner(), buildStaff()],
    ...options,
  });
  return user;
}

test.each([
  { name: /Call/, expectedUrl: 'tel:5550100142' },
  { name: /Directions/, expectedUrl: 'https://maps.apple.com/?q=41%20Birch%20Avenue' },
])('opens $expectedUrl', async ({ name, expectedUrl }) => {
  await openBooking();

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('saves notes', async () => {
  mockApi.onPatch('/bookings/booking-1').reply(200, buildBooking({ notes: 'Side door' }));
  const user = await openBooking();

  await pressButton('Add notes');
  await user.paste(screen.getByLabelText('Notes'), 'Side door');
  await pressButton('Save notes');

  expect(getRequestBodies('patch', '/bookings/booking-1')).toEqual([{ notes: 'Side door' }]);
});

test('opens Upgrade when a free owner reschedules', async () => {
  await openBooking();

  await pressButton('Reschedule');

  expect(await screen.findByText('Rescheduling is part of Pro.')).toBeOnTheScreen();
});

test('dismisses without an email when the switch is off', async () => {
  const user = await openBooking();

  await pressButton('Dismiss');
  await user.press(screen.getByRole('switch', { name: 'Email Priya' }));
  await pressButton('Dismiss booking');

  const request = mockApi.history.post.find(({ url }) => url === DISMISS_URL);
  expect(request?.params).toEqual({ shouldEmailCustomer: false });
});

test('says that a customer without an email was not told of the dismissal', async () => {
  await openBooking(buildBooking({ lead: buildBookingLead({ hasEmail: false }) }));

  await pressButton('Dismiss');
  await pressButton('Dismiss booking');

  expect(await screen.findByText("Priya hasn't been told")).toBeOnTheScreen();
});

test('changes the member on the free plan', async () => {
  mockApi.onPost(RESCHEDULE_URL).reply(200, buildBooking({ memberId: 'staff-1' }));
  const user = await openBooking();

  await pressButton(/Team member/);
  await user.press(screen.getByRole('radio', { name: 'Luis' }));

  expect(getRequestBodies('post', RESCHEDULE_URL)).toEqual([{ memberId: 'staff-1' }]);
});

test('confirms a change to a member who is not working then', async () => {
  mockApi
    .onPost(RESCHEDULE_URL)
    .reply(422, { code: 'outside_hours', message: 'That time falls in time off.' });
  const user = await openBooking();
  await pressButton(/Team member/);
  await user.press(screen.getByRole('radio', { name: 'Luis' }));

  await pressButton('Change anyway');

  expect(getRequestBodies('post', RESCHEDULE_URL)[1]).toEqual({
    memberId: 'staff-1',
    allowOutsideHours: true,
  });
});

test('archives the lead when a past booking is done', async () => {
  mockApi.onPost('/leads/lead-1/archive').reply(200, buildLead());
  await openBooking(PAST_BOOKING);

  await pressButton(/Done/);

  expect(getRequestBodies('post', '/leads/lead-1/archive')).toEqual([{ reason: 'done' }]);
});

test('moves the lead of a past booking to Follow-up', async () => {
  mockApi.onPatch('/leads/lead-1').reply(200, buildLead({ stage: 'followup' }));
  await openBooking(PAST_BOOKING);

  await pressButton(/Follow up/);

  await waitFor(() =>
    expect(getRequestBodies('patch', '/leads/lead-1')).toMatchObject([{ stage: 'followup' }]),
  );
});

test('books the lead of a past booking again', async () => {
  await openBooking(PAST_BOOKING);

  await pressButton(/Book again/);

  expect(await screen.findByRole('heading', { name: 'Book Priya Raman' })).toBeOnTheScreen();
});

test('offers staff no link to a lead that is not theirs', async () => {
  await openBooking(buildBooking({ memberId: 'staff-1' }), { member: buildStaff() });

  expect(await screen.findByText('41 Birch Avenue')).toBeOnTheScreen();
  expect(screen.queryByText('Open lead')).toBeNull();
});

test('lets read-only staff dismiss but not move their own booking', async () => {
  await openBooking(buildBooking({ memberId: 'staff-1' }), {
    member: buildStaff({ isReadOnly: true }),
  });

  expect(await screen.findByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
});

test('opens the conversation', async () => {
  await openBooking();

  await pressButton(/Message/);

  expect(await screen.findByPlaceholderText('Email Priya…')).toBeOnTheScreen();
});

test('does not return to a dismissed booking after Book again', async () => {
  await openBooking(buildBooking({ status: 'dismissed' }));
  await pressButton('Book again');
  await screen.findByRole('heading', { name: 'Book Priya Raman' });

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('says that Done keeps the upcoming bookings of the lead', async () => {
  mockApi.onGet('/bookings').reply(200, buildPage([buildBooking({ id: 'booking-2' })]));

  await openBooking(PAST_BOOKING);

  expect(await screen.findByText(/Its upcoming bookings stay/)).toBeOnTheScreen();
});
