import { screen } from '@testing-library/react-native';

import { buildOwner, buildStaff } from '@/test/factories/account';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

const OWNER_ROWS = ['Insights', 'Form editor', 'Staff', 'Booking settings', 'Recently deleted'];
const SHARED_ROWS = ['Integrations', 'Working hours', 'Settings', 'Saved replies', 'Archived'];

async function openMore(options: RenderAppOptions = {}) {
  const { user } = await renderApp({ path: 'more', ...options });
  await screen.findByRole('heading', { name: 'More' });
  return user;
}

function matchPrefix(prefix: string) {
  return { name: new RegExp(`^${prefix}`) };
}

test.each(OWNER_ROWS)('opens %s for the owner', async (title) => {
  const user = await openMore();

  await user.press(screen.getByRole('button', matchPrefix(title)));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each(SHARED_ROWS)('opens %s for staff', async (title) => {
  const user = await openMore({ member: buildStaff() });

  await user.press(screen.getByRole('button', matchPrefix(title)));

  expect(await screen.findByRole('heading', matchPrefix(title))).toBeOnTheScreen();
});

test.each(OWNER_ROWS)('hides %s from staff', async (title) => {
  await openMore({ member: buildStaff() });

  expect(screen.queryByRole('button', matchPrefix(title))).not.toBeOnTheScreen();
});

test('shows Reconnect when the calendar grant is revoked', async () => {
  await openMore({ member: buildOwner({ calendarStatus: 'reconnect_required' }) });

  expect(screen.getByText('Reconnect')).toBeOnTheScreen();
});

test('counts active and invited members', async () => {
  const invitedMember = buildStaff({ id: 'staff-2', status: 'invited' });

  await openMore({ members: [buildOwner(), buildStaff(), invitedMember] });

  expect(await screen.findByText('2 members, 1 invited')).toBeOnTheScreen();
});

test('opens Plan from the plan badge', async () => {
  const user = await openMore();

  await user.press(screen.getByRole('button', { name: 'Free plan' }));

  expect(await screen.findByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});
