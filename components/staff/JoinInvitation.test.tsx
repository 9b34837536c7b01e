import { screen } from '@testing-library/react-native';

import { buildAccount, buildStaff, buildUser } from '@/test/factories/account';
import { buildInvitation } from '@/test/factories/invitations';
import { buildPage, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function renderInvitedUser() {
  mockApi.onGet('/invitations').reply(200, buildPage([buildInvitation()]));
  const account = { user: buildUser({ email: 'mina@example.com' }), member: null, business: null };
  const { user } = await renderApp(account);
  await screen.findByRole('heading', { name: "You're invited" });
  return user;
}

test('opens Pipeline after joining', async () => {
  mockApi.onPost('/invitations/invited-1/accept', { name: 'Mina Park' }).reply(204);
  const user = await renderInvitedUser();
  mockApi.onGet('/me').reply(200, buildAccount({ member: buildStaff() }));

  await user.paste(screen.getByLabelText('Your name'), 'Mina Park');
  await user.press(screen.getByRole('button', { name: 'Join' }));

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('opens business setup after declining', async () => {
  mockApi.onPost('/invitations/invited-1/decline').reply(204);
  const user = await renderInvitedUser();
  mockApi.onGet('/invitations').reply(200, buildPage([]));

  await user.press(screen.getByRole('button', { name: 'Decline' }));
  await user.press(screen.getByRole('button', { name: 'Decline invitation' }));

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});
