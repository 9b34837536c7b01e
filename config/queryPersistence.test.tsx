import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { setDeviceConnected } from '@/test/device';
import { buildBusiness } from '@/test/factories/account';
import { buildBooking } from '@/test/factories/bookings';
import { buildLead } from '@/test/factories/leads';
import { buildConversation, buildMessage, buildReply } from '@/test/factories/messages';
import { buildReminder } from '@/test/factories/reminders';
import { emitLiveEvent } from '@/test/fakes/FakeWebSocket';
import { buildPage, countGetRequests, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { quitApp } from '@/test/quitApp';
import { renderApp } from '@/test/renderApp';

beforeEach(() => mockLeads(buildLead()));

async function restartOffline(path?: string) {
  await quitApp();
  await setDeviceConnected(false);
  return renderApp({ path });
}

async function readPersistedCache() {
  return (await AsyncStorage.getItem('query-cache')) ?? '';
}

/** 50 leads of 60 KB each, in characters of three bytes. */
function buildOversizedLeads() {
  return Array.from({ length: 50 }, (_, index) =>
    buildLead({ id: `large-${index}`, stage: 'booked', notes: '李'.repeat(20_000) }),
  );
}

test('opens Pipeline offline after six weeks', async () => {
  await renderApp();
  await quitApp();
  await setDeviceConnected(false);
  jest.setSystemTime(new Date('2027-02-22T12:00:00Z'));

  await renderApp();

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test.each([
  ['contacted', 'Contacted, 1'],
  ['followup', 'Follow-up, 1'],
  ['booked', 'Booked, 1'],
] as const)('shows the %s list offline although it was never opened', async (stage, tileName) => {
  mockLeads(buildLead({ stage }));
  await renderApp();
  const { user } = await restartOffline();

  await user.press(await screen.findByRole('tab', { name: tileName }));

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('opens a lead from a cached stage list', async () => {
  await renderApp();

  await restartOffline('leads/lead-1');

  expect(await screen.findByText('priya@example.com')).toBeOnTheScreen();
});

test('opens a lead that only the cached reminders hold', async () => {
  const lead = buildLead({ id: 'lead-2', email: 'marco@example.com' });
  mockApi.onGet('/reminders').reply(200, buildPage([buildReminder({}, lead)]));
  await renderApp();

  await restartOffline('leads/lead-2');

  expect(await screen.findByText('marco@example.com')).toBeOnTheScreen();
});

test('shows the list copy of a lead when it is newer than the cached detail', async () => {
  await renderApp({ path: 'leads/lead-1' });
  await quitApp();
  mockLeads(buildLead({ email: 'changed@example.com', updatedAt: '2027-01-11T12:00:00Z' }));
  await renderApp();

  await restartOffline('leads/lead-1');

  expect(await screen.findByText('changed@example.com')).toBeOnTheScreen();
});

test('opens an upcoming booking offline', async () => {
  mockApi.onGet('/bookings').reply(200, buildPage([buildBooking()]));
  await renderApp();

  await restartOffline('bookings/booking-1');

  expect(await screen.findByText('41 Birch Avenue')).toBeOnTheScreen();
});

describe('with a conversation that was never opened', () => {
  beforeEach(() => {
    mockLeads();
    mockApi.onGet('/conversations').reply(200, buildPage([buildConversation()]));
    mockApi.onGet('/leads/lead-1/messages').reply(200, buildPage([buildReply(), buildMessage()]));
  });

  test('shows the inbox offline', async () => {
    await renderApp();

    await restartOffline('inbox');

    expect(await screen.findByText('Wednesday works.')).toBeOnTheScreen();
  });

  test('shows the thread offline', async () => {
    await renderApp();

    await restartOffline('leads/lead-1/messages');

    expect(await screen.findByText('Would Wednesday suit?')).toBeOnTheScreen();
  });

  test('does not prefetch an unchanged thread again', async () => {
    await renderApp();
    await advanceTime(2_000);

    await emitLiveEvent({ type: 'message.received' });
    await advanceTime(60_000);

    expect(countGetRequests('/leads/lead-1/messages')).toBe(1);
  });
});

test.each(['leads/lead-1/book', 'bookings/booking-1/reschedule', 'insights'])(
  'says that %s needs a connection',
  async (path) => {
    mockApi.onGet('/bookings').reply(200, buildPage([buildBooking()]));
    await renderApp({ business: buildBusiness({ plan: 'pro' }) });

    await restartOffline(path);

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  },
);

test('keeps data whose last refetch failed', async () => {
  await renderApp();
  await screen.findByText('Priya Raman');
  mockApi.onGet('/leads').timeout();
  await emitLiveEvent({ type: 'lead.updated' });
  await advanceTime(5_000);

  await restartOffline();

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('keeps a restored list that stays off screen for an hour', async () => {
  mockLeads(buildLead({ stage: 'booked' }));
  await renderApp();
  const { user } = await restartOffline();
  await advanceTime(3_600_000);

  await user.press(screen.getByRole('tab', { name: 'Booked, 1' }));

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('stays below the 2 MB that Android can read', async () => {
  mockLeads(...buildOversizedLeads());
  await renderApp();

  await quitApp();

  expect(Buffer.byteLength(await readPersistedCache())).toBeLessThan(2_000_000);
});

test('keeps the other lists when one exceeds the size limit', async () => {
  mockLeads(buildLead(), ...buildOversizedLeads());
  await renderApp();

  await restartOffline();

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('removes a lead that the server no longer returns', async () => {
  await renderApp({ path: 'leads/lead-1' });
  await advanceTime(2_000);
  mockLeads();
  mockApi.onGet('/leads/lead-1').reply(404, { code: 'not_found' });

  await emitLiveEvent({ type: 'lead.updated' });
  await quitApp();

  expect(await readPersistedCache()).not.toContain('Priya');
});

test('starts normally when the persisted cache is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem('query-cache', '{"clientState":');

  await renderApp();

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('removes the persisted data when the session expires', async () => {
  await renderApp();
  await advanceTime(2_000);
  mockApi.onGet('/me').reply(401);

  await emitLiveEvent({ type: 'session.revoked' });
  await quitApp();

  expect(await readPersistedCache()).not.toMatch(/Priya|dana@example.com/);
});
