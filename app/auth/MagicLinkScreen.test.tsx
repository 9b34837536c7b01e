import { screen } from '@testing-library/react-native';

import { getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function requestLink(buttonLabel = 'Email me a sign-in link') {
  const { user } = await renderApp({ token: null });
  await user.paste(await screen.findByLabelText('Email'), 'dana@example.com');
  await user.press(screen.getByRole('button', { name: buttonLabel }));
  await user.press(screen.getByRole('button', { name: 'Send link' }));
  return user;
}

beforeEach(() => {
  mockApi.onPost('/auth/magic').reply(204);
});

test.each([
  ['Email me a sign-in link', 'signIn'],
  ['Forgot password?', 'passwordReset'],
])('"%s" requests a %s link for the typed address', async (buttonLabel, purpose) => {
  await requestLink(buttonLabel);

  expect(getRequestBodies('post', '/auth/magic')).toEqual([{ email: 'dana@example.com', purpose }]);
});

test('names the address that received the link', async () => {
  await requestLink();

  expect(await screen.findByText('We sent a link to dana@example.com.')).toBeOnTheScreen();
});

test('sends the link again', async () => {
  const user = await requestLink();

  await user.press(await screen.findByRole('button', { name: 'Send it again' }));

  expect(getRequestBodies('post', '/auth/magic')).toHaveLength(2);
});

test('returns to the filled form to correct the address', async () => {
  const user = await requestLink();

  await user.press(await screen.findByRole('button', { name: 'Change it' }));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});

test('shows the rate limit error', async () => {
  mockApi.onPost('/auth/magic').reply(429, { message: 'Too many attempts.' });

  await requestLink();

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});
