import { screen } from '@testing-library/react-native';

import { buildOwner, buildStaff } from '@/test/factories/account';
import { getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

function renderMember(memberId = 'staff-1') {
  return renderApp({ path: `members/${memberId}`, members: [buildOwner(), buildStaff()] });
}

async function confirmRemoval() {
  const { user } = await renderMember();
  await user.press(await screen.findByRole('button', { name: 'Remove from team' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));
}

test('renames the member', async () => {
  mockApi.onPatch('/members/staff-1').reply(200, buildStaff());
  const { user } = await renderMember();

  await user.press(await screen.findByRole('button', { name: /^Name/ }));
  await user.paste(screen.getByLabelText('Name'), 'Luis O.');
  await user.press(screen.getByRole('button', { name: 'Save name' }));

  expect(getRequestBodies('patch', '/members/staff-1')).toEqual([{ name: 'Luis O.' }]);
});

test("opens the member's working hours", async () => {
  const { user } = await renderMember();

  await user.press(await screen.findByRole('button', { name: /Working hours/ }));

  expect(await screen.findByRole('heading', { name: /hours/i })).toBeOnTheScreen();
});

test('removes the member after confirmation', async () => {
  mockApi.onDelete('/members/staff-1').reply(204);

  await confirmRemoval();

  expect(await screen.findByText('Luis was removed')).toBeOnTheScreen();
});

test('shows a failed removal in the confirmation sheet', async () => {
  mockApi.onDelete('/members/staff-1').reply(503, { message: 'Try again in a moment.' });

  await confirmRemoval();

  expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();
});

test('offers no removal of the owner', async () => {
  await renderMember('owner-1');

  expect(await screen.findByText('dana@example.com')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove from team' })).not.toBeOnTheScreen();
});

test('explains a member who is no longer listed', async () => {
  await renderMember('removed-1');

  expect(await screen.findByRole('heading', { name: 'Not on your team' })).toBeOnTheScreen();
});
