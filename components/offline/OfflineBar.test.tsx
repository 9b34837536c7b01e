import { screen } from '@testing-library/react-native';

import { appendEntry } from '@/services/sendQueue';
import { advanceTime } from '@/test/clock';
import { setDeviceConnected } from '@/test/device';
import { buildQueuedMessage } from '@/test/factories/sendQueue';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const OFFLINE_MESSAGE = "Offline. Showing what's saved on this phone.";
const POLL_AND_RETRY_DURATION_MS = 17_000;

async function renderPipeline() {
  await renderApp();
  await screen.findByRole('heading', { name: 'Pipeline' });
}

async function stopServer() {
  mockApi.reset();
  mockApi.onAny().timeout();
  await advanceTime(POLL_AND_RETRY_DURATION_MS);
}

test('appears when the device has no network', async () => {
  await renderPipeline();

  await setDeviceConnected(false);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('appears when the device has a network but the server does not answer', async () => {
  await renderPipeline();

  await stopServer();

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('disappears within 5 seconds of the server answering again', async () => {
  await renderPipeline();
  await stopServer();

  mockApi.reset();
  mockApi.onGet('/health').reply(200);
  await advanceTime(5_000);

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('stays hidden when only one endpoint fails', async () => {
  mockApi.onGet('/health').reply(200);
  mockApi.onGet('/leads').reply(500);

  await renderPipeline();
  await advanceTime(POLL_AND_RETRY_DURATION_MS);

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('counts the pending messages', async () => {
  await appendEntry('user-1', buildQueuedMessage());
  mockApi.onPost().timeout();
  await renderPipeline();

  await setDeviceConnected(false);

  expect(
    await screen.findByText("Offline. 1 message will send when you're back."),
  ).toBeOnTheScreen();
});
