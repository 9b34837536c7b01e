import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setDeviceConnected } from '@/test/device';
import { buildBusiness, buildOwner, buildStaff } from '@/test/factories/account';
import { buildBooking, buildBookingLead, buildSlot } from '@/test/factories/bookings';
import { buildLead } from '@/test/factories/leads';
import { confirmPickerValue } from '@/test/fakes/FakeDateTimePicker';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import type { Lead } from '@/types/api';

const TUESDAY_10_AM = buildSlot('2027-01-12T15:00:00Z');
const TUESDAY_2_PM = buildSlot('2027-01-12T19:00:00Z');
const FRIDAY_9_AM = buildSlot('2027-01-15T14:00:00Z');
const MEMBERS = [buildOwner(), buildStaff(), buildStaff({ id: 'staff-2', name: 'Mina Park' })];

async function openBookingForm({
  lead = buildLead(),
  ...options
}: RenderAppOptions & { lead?: Lead } = {}) {
  mockApi.onGet('/leads/lead-1').reply(200, lead);
  mockApi.onGet(/\/slots$/).reply(200, buildPage([TUESDAY_10_AM, TUESDAY_2_PM, FRIDAY_9_AM]));
  const { user } = await renderApp({ path: 'leads/lead-1/book', ...options });

  async function bookSlot(time: string) {
    await user.press(await screen.findByRole('radio', { name: time }));
    await user.press(screen.getByRole('button', { name: `Book ${time}` }));
  }

  async function addNotes(notes: string) {
    await user.press(await screen.findByRole('button', { name: 'Add notes' }));
    await user.paste(screen.getByLabelText('Notes'), notes);
    await user.press(screen.getByRole('button', { name: 'Save notes' }));
  }

  return { user, bookSlot, addNotes };
}

beforeEach(() => {
  mockApi.onPost('/bookings').reply(201, buildBooking());
});

test('books a slot on the first available date', async () => {
  const { bookSlot } = await openBookingForm();

  await bookSlot('10:00 AM');

  expect(await screen.findByText('Booked for Tue, Jan 12 at 10:00 AM')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/bookings')).toMatchObject([
    { leadId: 'lead-1', memberId: 'owner-1', start: '2027-01-12T15:00:00Z', durationMinutes: 60 },
  ]);
});

test('describes the email attachment as a calendar invite', async () => {
  await openBookingForm();

  expect(await screen.findByText('Includes a calendar invite.')).toBeOnTheScreen();
});

test('marks the dates that have slots', async () => {
  await openBookingForm();

  expect(
    await screen.findByRole('radio', { name: 'Friday, January 15, 1 free time' }),
  ).toBeOnTheScreen();
});

test('links a full date to the next available one', async () => {
  const { user } = await openBookingForm();
  await user.press(await screen.findByRole('radio', { name: /Wednesday, January 13/ }));

  await user.press(await screen.findByRole('button', { name: 'Next free day: Fri, Jan 15' }));

  expect(screen.getByRole('radio', { name: '9:00 AM' })).toBeOnTheScreen();
});

test('loads the slots around a picked date', async () => {
  const { user } = await openBookingForm();

  await user.press(await screen.findByRole('button', { name: /choose a date/ }));
  await confirmPickerValue('2027-02-17');

  expect(mockApi.history.get.map(({ params }) => params)).toContainEqual(
    expect.objectContaining({ startDate: '2027-02-08', endDate: '2027-03-07' }),
  );
});

test('books the chosen duration', async () => {
  const { user, bookSlot } = await openBookingForm();
  await user.press(await screen.findByRole('button', { name: /Length/ }));
  await user.press(screen.getByRole('radio', { name: '3 hours' }));

  await bookSlot('10:00 AM');

  expect(getRequestBodies('post', '/bookings')).toMatchObject([{ durationMinutes: 180 }]);
});

describe('after a slot conflict', () => {
  beforeEach(async () => {
    const { bookSlot } = await openBookingForm();
    await screen.findByRole('radio', { name: '10:00 AM' });
    mockApi.onPost('/bookings').reply(409, { code: 'slot_taken', message: 'Slot just taken' });
    mockApi.onGet(/\/slots$/).reply(200, buildPage([TUESDAY_2_PM]));
    await bookSlot('10:00 AM');
  });

  test('shows "Slot just taken"', async () => {
    expect(await screen.findByText('Slot just taken. Pick another time.')).toBeOnTheScreen();
  });

  test('refetches the slots', async () => {
    expect(await screen.findByRole('radio', { name: /January 12, 1 free time/ })).toBeOnTheScreen();
  });
});

test('retries a lost request with the same id', async () => {
  const { bookSlot } = await openBookingForm();
  mockApi.onPost('/bookings').timeout();
  await bookSlot('10:00 AM');

  await bookSlot('10:00 AM');

  const [firstRequest, secondRequest] = getRequestBodies('post', '/bookings');
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('books outside working hours after a confirmation', async () => {
  const { user } = await openBookingForm();
  await screen.findByRole('radio', { name: '10:00 AM' });

  await user.press(screen.getByRole('button', { name: 'Other time' }));
  await confirmPickerValue('22:30');
  await user.press(screen.getByRole('button', { name: 'Use this time' }));
  await user.press(await screen.findByRole('button', { name: 'Book 10:30 PM' }));

  expect(getRequestBodies('post', '/bookings')).toMatchObject([
    { start: '2027-01-13T03:30:00.000Z', allowOutsideHours: true },
  ]);
});

test('turns the confirmation email off', async () => {
  const { user, bookSlot } = await openBookingForm();

  await user.press(await screen.findByRole('switch', { name: 'Email Priya' }));
  await bookSlot('10:00 AM');

  expect(getRequestBodies('post', '/bookings')).toMatchObject([{ shouldEmailCustomer: false }]);
});

test.each([
  { assigneeId: 'owner-1', shouldAssignLead: true },
  { assigneeId: 'staff-2', shouldAssignLead: false },
])(
  'defaults shouldAssignLead to $shouldAssignLead while $assigneeId holds the lead',
  async ({ assigneeId, shouldAssignLead }) => {
    const { user, bookSlot } = await openBookingForm({
      lead: buildLead({ assigneeId }),
      members: MEMBERS,
    });

    await user.press(await screen.findByRole('radio', { name: 'Luis' }));
    await bookSlot('10:00 AM');

    expect(getRequestBodies('post', '/bookings')).toMatchObject([
      { memberId: 'staff-1', shouldAssignLead },
    ]);
  },
);

test('offers a prefilled text when the customer has no email', async () => {
  mockApi
    .onPost('/bookings')
    .reply(201, buildBooking({ lead: buildBookingLead({ hasEmail: false }) }));
  const { user, bookSlot } = await openBookingForm({ lead: buildLead({ email: null }) });
  await bookSlot('10:00 AM');

  await user.press(await screen.findByRole('button', { name: 'Send a text' }));

  const body =
    'Hi Priya, your appointment with Maple Cleaning Co. is confirmed for Tue, Jan 12 at 10:00 AM.';
  expect(Linking.openURL).toHaveBeenCalledWith(`sms:5550100142&body=${encodeURIComponent(body)}`);
});

test('asks before discarding typed notes', async () => {
  const { user, addNotes } = await openBookingForm();
  await addNotes('Gate code 1234');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});

test('closes without asking once the notes are booked', async () => {
  const { bookSlot, addNotes } = await openBookingForm();
  await addNotes('Gate code 1234');

  await bookSlot('10:00 AM');

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('sends the notes with the booking', async () => {
  const { bookSlot, addNotes } = await openBookingForm();
  await addNotes('Gate code 1234');

  await bookSlot('10:00 AM');

  expect(getRequestBodies('post', '/bookings')).toMatchObject([{ notes: 'Gate code 1234' }]);
});

test('says that booking needs a connection', async () => {
  await openBookingForm();
  await screen.findByRole('radio', { name: '10:00 AM' });

  await setDeviceConnected(false);

  expect(screen.getByText('Booking needs a connection')).toBeOnTheScreen();
});

test("uses and names the business's time zone when the device is in another", async () => {
  await openBookingForm({
    business: buildBusiness({ timezone: 'America/Chicago', timezoneName: 'Central Time' }),
  });

  expect(await screen.findByRole('radio', { name: '1:00 PM' })).toBeOnTheScreen();
  expect(screen.getByText('Times are in Central Time.')).toBeOnTheScreen();
});
