import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { setDeviceConnected } from '@/test/device';
import { buildLead } from '@/test/factories/leads';
import { getRequestBodies, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { quitApp } from '@/test/quitApp';
import { renderApp } from '@/test/renderApp';

async function moveToFollowupOffline() {
  mockLeads(buildLead());
  const { user } = await renderApp({ path: 'leads/lead-1' });
  await advanceTime(1_000);
  await setDeviceConnected(false);
  await user.press(screen.getByRole('tab', { name: 'Follow-up' }));
  await advanceTime(100);
  return user;
}

async function reconnectDevice() {
  await setDeviceConnected(true);
  await advanceTime(2_000);
}

function mockConflictingMoveToBooked() {
  mockLeads(buildLead({ stage: 'booked', updatedAt: '2027-01-11T12:00:00Z' }));
  mockApi
    .onPatch('/leads/lead-1')
    .reply(409, { code: 'stage_conflict', message: 'Someone else moved it first.' });
}

function listTileLabels() {
  return screen
    .getAllByRole('tab', { name: /, \d+$/ })
    .map(({ props }) => props.accessibilityLabel);
}

test('shows a queued stage on the lead', async () => {
  await moveToFollowupOffline();

  expect(screen.getByRole('tab', { name: 'Follow-up' })).toBeSelected();
});

test('counts a lead under its queued stage after a restart', async () => {
  await moveToFollowupOffline();
  await quitApp();

  await renderApp();
  await advanceTime(100);

  expect(listTileLabels()).toEqual(['New, 0', 'Contacted, 0', 'Follow-up, 1', 'Booked, 0']);
});

test('removes a lead from the list of its previous stage', async () => {
  const user = await moveToFollowupOffline();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('adds a lead to the list of its queued stage', async () => {
  const user = await moveToFollowupOffline();

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('tab', { name: 'Follow-up, 1' }));

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('replays stage changes in order, with the version that the user saw', async () => {
  const user = await moveToFollowupOffline();
  await user.press(screen.getByRole('tab', { name: 'Contacted' }));

  await reconnectDevice();

  expect(getRequestBodies('patch', '/leads/lead-1')).toEqual([
    { stage: 'followup', lastSeenUpdatedAt: '2027-01-11T11:58:00Z' },
    { stage: 'contacted', lastSeenUpdatedAt: '2027-01-11T11:58:00Z' },
  ]);
});

test('counts an accepted change once when the refetch fails', async () => {
  const user = await moveToFollowupOffline();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  mockApi.onGet('/leads').timeout();
  mockApi.onGet('/leads/counts').timeout();

  await reconnectDevice();

  expect(listTileLabels()).toEqual(['New, 0', 'Contacted, 0', 'Follow-up, 1', 'Booked, 0']);
});

test('reports a conflict with a newer change', async () => {
  await moveToFollowupOffline();
  mockConflictingMoveToBooked();

  await reconnectDevice();

  expect(
    screen.getByText("Priya Raman wasn't moved. Someone else moved it first."),
  ).toBeOnTheScreen();
});

test('shows the stage from the server after a conflict', async () => {
  await moveToFollowupOffline();
  mockConflictingMoveToBooked();

  await reconnectDevice();

  expect(screen.getByRole('tab', { name: 'Booked' })).toBeSelected();
});
