import { screen } from '@testing-library/react-native';

import { buildBusiness } from '@/test/factories/account';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function editField(label: string, value: string) {
  const { user } = await renderApp({ path: 'settings' });
  await user.press(await screen.findByRole('button', { name: /^Business details/ }));
  await user.paste(screen.getByLabelText(label), value);
  return user;
}

test('sends only the fields of this form', async () => {
  mockApi.onPatch('/business').reply(200, buildBusiness());
  const user = await editField('Phone (optional)', '555 010 0100');

  await user.press(screen.getByRole('button', { name: 'Save details' }));

  expect(getRequestBodies('patch', '/business')).toEqual([
    {
      name: 'Maple Cleaning Co.',
      timezone: 'America/New_York',
      phone: '555 010 0100',
      privacyPolicyUrl: null,
    },
  ]);
});

test('shows the saved name in Settings', async () => {
  mockApi.onPatch('/business').reply(200, buildBusiness({ name: 'Oak Cleaning' }));
  const user = await editField('Business name', 'Oak Cleaning');

  await user.press(screen.getByRole('button', { name: 'Save details' }));

  expect(await screen.findByText('Oak Cleaning · Eastern Time')).toBeOnTheScreen();
});

test('shows a field error from the server', async () => {
  mockApi.onPatch('/business').reply(422, buildFieldErrors({ phone: 'Enter a phone number.' }));
  const user = await editField('Phone (optional)', '12');

  await user.press(screen.getByRole('button', { name: 'Save details' }));

  expect(await screen.findByRole('alert', { name: 'Enter a phone number.' })).toBeOnTheScreen();
});

test('asks before discarding edits', async () => {
  const user = await editField('Business name', 'Oak Cleaning');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: /Discard/ })).toBeOnTheScreen();
});
