import { screen } from '@testing-library/react-native';

import { buildUser } from '@/test/factories/account';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const UNVERIFIED_USER = buildUser({ isEmailVerified: false });

test('is hidden for a verified address', async () => {
  await renderApp();
  await screen.findByRole('heading', { name: 'Pipeline' });

  expect(screen.queryByText('Verify your email')).not.toBeOnTheScreen();
});

test('resends the verification link from Pipeline', async () => {
  mockApi.onPost('/me/email/verification').reply(204);
  const { user } = await renderApp({ user: UNVERIFIED_USER });

  await user.press(await screen.findByRole('button', { name: 'Resend' }));

  expect(await screen.findByText('New link sent')).toBeOnTheScreen();
});

test('opens the form that corrects a mistyped address', async () => {
  const { user } = await renderApp({ user: UNVERIFIED_USER });

  await user.press(await screen.findByRole('button', { name: 'Change email' }));

  expect(screen.getByLabelText('New email')).toBeOnTheScreen();
});
