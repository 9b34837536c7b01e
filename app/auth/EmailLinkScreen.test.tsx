import { screen } from '@testing-library/react-native';

import { emitLink } from '@/test/device';
import { buildUser } from '@/test/factories/account';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, SESSION_TOKEN, type RenderAppOptions } from '@/test/renderApp';

const VERIFY_URL = '/auth/magic/verify';

function openLink(purpose: string, options: RenderAppOptions = {}) {
  return renderApp({ path: `email-link?token=link-token&purpose=${purpose}`, ...options });
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('a valid magic link', () => {
  beforeEach(() => {
    mockApi.onPost(VERIFY_URL).reply(200, { token: 'new-token' });
  });

  test.each([null, SESSION_TOKEN])('opens Pipeline when the stored token is %p', async (token) => {
    await openLink('signIn', { token });

    expect(await findHeading('Pipeline')).toBeOnTheScreen();
  });

  test('signs in when it arrives while the app is open', async () => {
    await renderApp({ token: null });
    await findHeading('Welcome back');

    await emitLink('email-link?token=abc&purpose=signIn');

    expect(await findHeading('Pipeline')).toBeOnTheScreen();
  });

  test('is redeemed once', async () => {
    await openLink('signIn', { token: null });
    await findHeading('Pipeline');

    expect(getRequestBodies('post', VERIFY_URL)).toEqual([{ token: 'link-token' }]);
  });

  test('opens business setup for a user without a business', async () => {
    await openLink('signIn', { token: null, member: null, business: null });

    expect(await findHeading('Set up your business')).toBeOnTheScreen();
  });

  test('offers a password to a user who has none', async () => {
    await openLink('signIn', { token: null, user: buildUser({ hasPassword: false }) });

    expect(await findHeading('Choose a password')).toBeOnTheScreen();
  });
});

describe('an expired link', () => {
  beforeEach(() => {
    mockApi.onPost(VERIFY_URL).reply(404, { code: 'invalid_link' });
  });

  test('leads a signed-out user to the form for a new link', async () => {
    const { user } = await openLink('passwordReset', { token: null });

    await user.press(await screen.findByRole('button', { name: 'Email me a new link' }));

    expect(await findHeading('Reset your password')).toBeOnTheScreen();
  });

  test('closes to Sign in', async () => {
    const { user } = await openLink('signIn', { token: null });

    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await findHeading('Welcome back')).toBeOnTheScreen();
  });

  test('offers Resend to an unverified user', async () => {
    await openLink('verification', { user: buildUser({ isEmailVerified: false }) });

    expect(await screen.findByRole('button', { name: 'Resend' })).toBeOnTheScreen();
  });

  test('tells a verified user that the address is already verified', async () => {
    await openLink('verification');

    expect(await screen.findByText('dana@example.com is already verified.')).toBeOnTheScreen();
  });
});

test('treats a link without parameters as expired', async () => {
  mockApi.onPost(VERIFY_URL).reply(422, buildFieldErrors({ token: 'Fill this in.' }));

  await renderApp({ path: 'email-link', token: null });

  expect(await findHeading('This link has expired')).toBeOnTheScreen();
});

test('confirms a verification link', async () => {
  mockApi.onPost(VERIFY_URL).reply(200, { token: SESSION_TOKEN });

  await openLink('verification');

  expect(await screen.findByText('Email verified')).toBeOnTheScreen();
});

test('completes a verification once the user signs in', async () => {
  mockApi.onPost(VERIFY_URL).replyOnce(403, { code: 'sign_in_required' });
  mockApi.onPost(VERIFY_URL).replyOnce(200, { token: 'new-token' });
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token' });
  const { user } = await openLink('verification', { token: null });

  await user.press(await screen.findByRole('button', { name: 'Continue to sign in' }));
  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Email verified')).toBeOnTheScreen();
});

test('redeems the link of another account once the user signs out', async () => {
  mockApi.onPost(VERIFY_URL).replyOnce(403, { code: 'account_mismatch' });
  mockApi.onPost(VERIFY_URL).replyOnce(200, { token: 'other-token' });
  const { user, services } = await openLink('signIn');

  await user.press(await screen.findByRole('button', { name: 'Sign out and continue' }));
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await findHeading('Pipeline');

  expect(await services.tokenStorage.loadToken()).toBe('other-token');
});

test('retries after a connection error', async () => {
  mockApi.onPost(VERIFY_URL).networkErrorOnce();
  mockApi.onPost(VERIFY_URL).replyOnce(200, { token: 'new-token' });
  const { user } = await openLink('signIn', { token: null });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await findHeading('Pipeline')).toBeOnTheScreen();
});
