import { screen } from '@testing-library/react-native';

import { buildOwner, buildStaff } from '@/test/factories/account';
import { confirmPickerValue } from '@/test/fakes/FakeDateTimePicker';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function openWorkingHours() {
  mockApi.onPatch('/members/owner-1').reply(200, buildOwner());
  const { user } = await renderApp({ path: 'members/owner-1/hours' });

  async function setMondayEnd(localTime: string) {
    await user.press(await screen.findByRole('button', { name: 'Monday, 9:00 AM–5:00 PM' }));
    await user.press(screen.getByRole('button', { name: 'Until: 5:00 PM' }));
    await confirmPickerValue(localTime);
  }

  async function saveHours() {
    await user.press(await screen.findByRole('button', { name: 'Save hours' }));
    return getRequestBodies('patch', '/members/owner-1')[0].hours;
  }

  return { user, setMondayEnd, saveHours };
}

test('closes a day', async () => {
  const { user, saveHours } = await openWorkingHours();

  await user.press(await screen.findByRole('switch', { name: 'Friday' }));

  expect((await saveHours()).fri).toEqual([]);
});

test('adds a second interval after a break', async () => {
  const { user, saveHours } = await openWorkingHours();

  await user.press(await screen.findByRole('button', { name: 'Add hours on Tuesday' }));

  expect((await saveHours()).tue).toEqual([
    ['09:00', '17:00'],
    ['18:00', '19:00'],
  ]);
});

test('saves an end at midnight as 24:00', async () => {
  const { user, setMondayEnd, saveHours } = await openWorkingHours();

  await setMondayEnd('00:00');
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect((await saveHours()).mon).toEqual([['09:00', '24:00']]);
});

test('copies a day to the open days only', async () => {
  const { user, setMondayEnd, saveHours } = await openWorkingHours();
  await setMondayEnd('15:00');

  await user.press(screen.getByRole('button', { name: 'Copy Monday to all open days' }));

  expect(await saveHours()).toMatchObject({ fri: [['09:00', '15:00']], sat: [] });
});

test("shows a day's error from the server", async () => {
  const { saveHours } = await openWorkingHours();
  mockApi
    .onPatch('/members/owner-1')
    .reply(422, buildFieldErrors({ 'hours.wed': 'These hours overlap.' }));

  await saveHours();

  expect(await screen.findByRole('alert', { name: 'These hours overlap.' })).toBeOnTheScreen();
});

test('shows intervals as plain text to read-only staff', async () => {
  await renderApp({ path: 'members/staff-1/hours', member: buildStaff({ isReadOnly: true }) });

  expect(await screen.findAllByText('9:00 AM–5:00 PM')).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: /^Monday, / })).toBeNull();
});

test('disables the editor for read-only staff', async () => {
  await renderApp({ path: 'members/staff-1/hours', member: buildStaff({ isReadOnly: true }) });

  expect(await screen.findByRole('switch', { name: 'Monday' })).toBeDisabled();
});
