import { screen } from '@testing-library/react-native';

import { buildStaff } from '@/test/factories/account';
import { buildSubscription } from '@/test/factories/subscription';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const PATH = 'settings/delete-account';

async function submitOwnerDeletion(confirmation: string) {
  const { user } = await renderApp({ path: PATH });
  await user.paste(await screen.findByLabelText('Type "DELETE" to confirm'), confirmation);
  await user.press(screen.getByRole('button', { name: 'Delete account and business' }));
}

test("sends the owner's typed confirmation", async () => {
  mockApi.onPost('/me/delete').reply(204);

  await submitOwnerDeletion('DELETE');

  expect(getRequestBodies('post', '/me/delete')).toEqual([{ confirmation: 'DELETE' }]);
});

test('shows the error of an incorrect confirmation', async () => {
  const message = 'Type DELETE to confirm.';
  mockApi.onPost('/me/delete').reply(422, buildFieldErrors({ confirmation: message }));

  await submitOwnerDeletion('yes');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

test('returns staff to Sign in without a typed confirmation', async () => {
  mockApi.onPost('/me/delete').reply(204);
  const { user } = await renderApp({ path: PATH, member: buildStaff() });

  await user.press(await screen.findByRole('button', { name: 'Delete my account' }));

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('warns an owner whose store subscription would renew', async () => {
  const subscription = buildSubscription({ status: 'paid', store: 'apple', willRenew: true });
  mockApi.onGet('/subscription').reply(200, subscription);

  await renderApp({ path: PATH });

  expect(await screen.findByText(/Cancel your App Store subscription first/)).toBeOnTheScreen();
});
