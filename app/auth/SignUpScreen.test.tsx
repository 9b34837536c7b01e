import { screen } from '@testing-library/react-native';

import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function submitSignUp() {
  const { user } = await renderApp({ token: null, member: null, business: null });
  await user.press(await screen.findByRole('button', { name: 'Create an account' }));
  await user.paste(screen.getByLabelText('Email'), 'sam@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct horse battery');
  await user.press(screen.getByRole('button', { name: 'Create account' }));
}

test('sends the email and password', async () => {
  mockApi.onPost('/auth/signup').reply(201, { token: 'new-token' });

  await submitSignUp();

  expect(getRequestBodies('post', '/auth/signup')).toEqual([
    { email: 'sam@example.com', password: 'correct horse battery' },
  ]);
});

test('opens business setup after signing up', async () => {
  mockApi.onPost('/auth/signup').reply(201, { token: 'new-token' });

  await submitSignUp();

  expect(await screen.findByRole('heading', { name: 'Set up your business' })).toBeOnTheScreen();
});

test('shows the error of a registered address beside its field', async () => {
  const message = 'This email already has an account.';
  mockApi.onPost('/auth/signup').reply(409, buildFieldErrors({ email: message }));

  await submitSignUp();

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});
