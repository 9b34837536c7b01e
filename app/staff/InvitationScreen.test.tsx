import { screen } from '@testing-library/react-native';

import { buildUser } from '@/test/factories/account';
import { buildInvitation } from '@/test/factories/invitations';
import { buildFieldErrors, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

function openInvitationLink(options?: RenderAppOptions) {
  return renderApp({ path: 'invitation?token=emailed-token', token: null, ...options });
}

async function acceptInvitation(options?: RenderAppOptions) {
  const { user, services } = await openInvitationLink(options);
  await user.paste(await screen.findByLabelText('Your name'), 'Mina Park');
  await user.press(screen.getByRole('button', { name: 'Join' }));
  return services;
}

beforeEach(() => {
  mockApi.onPost('/auth/invitations/preview').reply(200, buildInvitation());
  mockApi
    .onPost('/auth/invitations/accept', { token: 'emailed-token', name: 'Mina Park' })
    .reply(200, { token: 'invitee-token' });
});

test('names who sent the invitation', async () => {
  await openInvitationLink();

  expect(await screen.findByText('Invited by Dana Reyes')).toBeOnTheScreen();
});

test('opens Pipeline after joining', async () => {
  await acceptInvitation();

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('offers a password to a new user after joining', async () => {
  await acceptInvitation({ user: buildUser({ hasPassword: false }) });

  expect(await screen.findByRole('heading', { name: 'Choose a password' })).toBeOnTheScreen();
});

test('warns a user who is signed in to another account', async () => {
  await openInvitationLink({ token: 'owner-token' });

  expect(await screen.findByText(/You're signed in as dana@example.com/)).toBeOnTheScreen();
});

test('replaces the session of another account after joining', async () => {
  const { tokenStorage } = await acceptInvitation({ token: 'owner-token' });

  await screen.findByRole('heading', { name: 'Pipeline' });
  expect(await tokenStorage.loadToken()).toBe('invitee-token');
});

test.each([
  [404, 'invitation_expired', 'Invitation expired'],
  [409, 'already_in_business', 'Already in a business'],
  [404, 'not_found', "This link won't work"],
])('explains a preview that answers %i %s', async (status, code, expectedTitle) => {
  mockApi.onPost('/auth/invitations/preview').reply(status, { code, message: 'Ask Dana.' });

  await openInvitationLink();

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('explains a link without a token', async () => {
  mockApi.onPost('/auth/invitations/preview').reply(422, buildFieldErrors({ token: 'Required.' }));

  await openInvitationLink({ path: 'invitation' });

  expect(await screen.findByText('Open the link in your email again.')).toBeOnTheScreen();
});

test('loads the invitation on Retry after a connection error', async () => {
  mockApi.onPost('/auth/invitations/preview').networkError();
  const { user } = await openInvitationLink();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onPost('/auth/invitations/preview').reply(200, buildInvitation());

  await user.press(retryButton);

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('returns a signed-out user to Sign in on "Not now"', async () => {
  const { user } = await openInvitationLink();
  await screen.findByLabelText('Your name');

  await user.press(screen.getByRole('button', { name: 'Not now' }));

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});
