import { screen } from '@testing-library/react-native';

import { buildTimeOff } from '@/test/factories/bookings';
import { confirmPickerValue } from '@/test/fakes/FakeDateTimePicker';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import type { TimeOff } from '@/types/api';

const TIME_OFF_URL = '/members/owner-1/time-off';

function openTimeOff(items: TimeOff[] = []) {
  mockApi.onGet(TIME_OFF_URL).reply(200, buildPage(items));
  mockApi.onPost(TIME_OFF_URL).reply(201, buildTimeOff());
  return renderApp({ path: 'members/owner-1/time-off' });
}

test('adds whole days up to the end of the last one', async () => {
  const { user } = await openTimeOff();

  await user.press(await screen.findByRole('button', { name: 'Add time off' }));
  await user.press(screen.getByRole('button', { name: /Last day/ }));
  await confirmPickerValue('2027-01-13');
  await user.press(screen.getByRole('button', { name: 'Save time off' }));

  expect(getRequestBodies('post', TIME_OFF_URL)).toEqual([
    { start: '2027-01-11T05:00:00.000Z', end: '2027-01-14T05:00:00.000Z' },
  ]);
});

test('adds part of a day', async () => {
  const { user } = await openTimeOff();

  await user.press(await screen.findByRole('button', { name: 'Add time off' }));
  await user.press(screen.getByRole('switch', { name: 'All day' }));
  await user.press(screen.getByRole('button', { name: 'Save time off' }));

  expect(getRequestBodies('post', TIME_OFF_URL)).toEqual([
    { start: '2027-01-11T14:00:00.000Z', end: '2027-01-11T17:00:00.000Z' },
  ]);
});

test('warns of bookings during time off', async () => {
  await openTimeOff([buildTimeOff({ bookingCount: 2 })]);

  expect(await screen.findByText('2 bookings still scheduled')).toBeOnTheScreen();
});

test('removes time off after a confirmation', async () => {
  mockApi.onDelete(`${TIME_OFF_URL}/time-off-1`).reply(204);
  const { user } = await openTimeOff([buildTimeOff()]);

  await user.press(await screen.findByRole('button', { name: 'Remove Mon, Feb 15 – Fri, Feb 19' }));
  await user.press(screen.getByRole('button', { name: 'Remove time off' }));

  expect(getRequestBodies('delete', `${TIME_OFF_URL}/time-off-1`)).toHaveLength(1);
});
