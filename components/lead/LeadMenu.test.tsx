import { screen } from '@testing-library/react-native';

import { buildStaff } from '@/test/factories/account';
import { buildBooking } from '@/test/factories/bookings';
import { buildArchivedLead, buildLead } from '@/test/factories/leads';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

async function openMenu(options: RenderAppOptions = {}) {
  const { user } = await renderApp({ path: 'leads/lead-1', ...options });
  await user.press(await screen.findByRole('button', { name: 'Lead menu' }));
  return user;
}

async function chooseAction(name: string) {
  const user = await openMenu();
  await user.press(screen.getByRole('button', { name }));
  return user;
}

beforeEach(() => {
  mockLeads(buildLead());
  mockApi.onGet('/bookings').reply(200, buildPage([]));
  mockApi.onPost('/leads/lead-1/archive').reply(200, buildArchivedLead());
  mockApi.onDelete('/leads/lead-1').reply(204);
});

test('archives with the chosen reason', async () => {
  const user = await chooseAction('Archive');

  await user.press(screen.getByText('Lost'));

  expect(getRequestBodies('post', '/leads/lead-1/archive')).toEqual([
    { reason: 'lost', dismissUpcomingBookings: false },
  ]);
});

test('offers to dismiss an upcoming booking when archiving', async () => {
  mockApi.onGet('/bookings').reply(200, buildPage([buildBooking()]));
  const user = await chooseAction('Archive');
  await user.press(screen.getByRole('switch', { name: 'Dismiss 1 upcoming booking' }));

  await user.press(screen.getByText('Spam'));

  expect(getRequestBodies('post', '/leads/lead-1/archive')).toEqual([
    { reason: 'spam', dismissUpcomingBookings: true },
  ]);
});

test('returns to Pipeline after deleting', async () => {
  await chooseAction('Delete');

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('restores a deleted lead on Undo', async () => {
  mockApi.onPost('/leads/lead-1/restore').reply(200, buildLead());
  const user = await chooseAction('Delete');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Lead restored')).toBeOnTheScreen();
});

test('asks before deleting a lead that has a booking', async () => {
  mockApi.onGet('/bookings').reply(200, buildPage([buildBooking()]));

  await chooseAction('Delete');

  expect(screen.getByText(/Its bookings will be dismissed/)).toBeOnTheScreen();
  expect(mockApi.history.delete).toHaveLength(0);
});

test('shows the error when deleting fails', async () => {
  mockApi.onDelete('/leads/lead-1').networkError();

  await chooseAction('Delete');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('hides Delete from staff', async () => {
  await openMenu({ member: buildStaff() });

  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});
