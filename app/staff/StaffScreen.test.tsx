import { screen } from '@testing-library/react-native';

import { buildBusiness, buildOwner, buildStaff } from '@/test/factories/account';
import { buildInvitedMember } from '@/test/factories/invitations';
import { buildFieldErrors, buildPage, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import type { Member } from '@/types/api';

async function renderStaff(...staff: Member[]) {
  const business = buildBusiness({ plan: 'pro' });
  const { user } = await renderApp({
    path: 'members',
    business,
    members: [buildOwner(), ...staff],
  });
  await screen.findByText('Dana Reyes');
  return user;
}

async function fillInvitation() {
  const user = await renderStaff();
  await user.press(screen.getByRole('button', { name: 'Invite' }));
  await user.paste(screen.getByLabelText('Email'), 'mina@example.com');
  return user;
}

test('shows the empty state when the owner is the only member', async () => {
  await renderStaff();

  expect(screen.getByRole('heading', { name: 'Just you so far' })).toBeOnTheScreen();
});

test('lists an invitation after it is sent', async () => {
  mockApi
    .onPost('/members/invitations', { email: 'mina@example.com' })
    .reply(201, buildInvitedMember());
  const user = await fillInvitation();
  mockApi.onGet('/members').reply(200, buildPage([buildOwner(), buildInvitedMember()]));

  await user.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByText('7 days left to join')).toBeOnTheScreen();
});

test('shows a refused address beside the field', async () => {
  mockApi.onPost('/members/invitations').reply(422, buildFieldErrors({ email: 'Already here.' }));
  const user = await fillInvitation();

  await user.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByRole('alert', { name: 'Already here.' })).toBeOnTheScreen();
});

test('marks an expired invitation', async () => {
  await renderStaff(buildInvitedMember({ invitationExpiresAt: '2027-01-10T12:00:00Z' }));

  expect(screen.getByText('Invitation expired')).toBeOnTheScreen();
});

test('resends an invitation', async () => {
  mockApi.onPost('/members/invitations/invited-1/resend').reply(200, buildInvitedMember());
  const user = await renderStaff(buildInvitedMember());

  await user.press(screen.getByRole('button', { name: /mina@example.com/ }));
  await user.press(screen.getByRole('button', { name: /Resend invitation/ }));

  expect(await screen.findByText('New invitation sent to mina@example.com')).toBeOnTheScreen();
});

test('revokes an invitation after confirmation', async () => {
  mockApi.onDelete('/members/invited-1').reply(204);
  const user = await renderStaff(buildInvitedMember());
  mockApi.onGet('/members').reply(200, buildPage([buildOwner()]));

  await user.press(screen.getByRole('button', { name: /mina@example.com/ }));
  await user.press(screen.getByRole('button', { name: 'Withdraw invitation' }));
  await user.press(screen.getByRole('button', { name: 'Withdraw' }));

  expect(await screen.findByRole('heading', { name: 'Just you so far' })).toBeOnTheScreen();
});

test('offers to renew while staff are read-only', async () => {
  const members = [buildOwner(), buildStaff({ isReadOnly: true })];
  const { user } = await renderApp({ path: 'members', members });

  await user.press(await screen.findByRole('button', { name: 'Renew' }));

  expect(await screen.findByText('Porchlight Pro')).toBeOnTheScreen();
});
