import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { emitLiveEvent, FakeWebSocket, getLatestSocket } from '@/test/fakes/FakeWebSocket';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function renderPipeline() {
  const app = await renderApp();
  await screen.findByRole('heading', { name: 'Pipeline' });
  mockApi.resetHistory();
  return app;
}

function countAccountRequests() {
  return mockApi.history.get.filter(({ url }) => url === '/me').length;
}

test('sends the token in the first frame', async () => {
  await renderPipeline();

  getLatestSocket().onopen();

  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"session-token"}');
});

test('refetches twice for a burst of 100 events', async () => {
  await renderPipeline();

  for (let index = 0; index < 100; index++) await emitLiveEvent({ type: 'account.updated' });
  await advanceTime(2_000);

  expect(countAccountRequests()).toBe(2);
});

test('does not poll while the socket is ready', async () => {
  await renderPipeline();
  await emitLiveEvent({ type: 'connection.ready' });
  mockApi.resetHistory();

  await advanceTime(31_000);

  expect(countAccountRequests()).toBe(0);
});

test('polls every 15 seconds after the socket drops', async () => {
  await renderPipeline();
  await emitLiveEvent({ type: 'connection.ready' });
  mockApi.resetHistory();

  act(() => getLatestSocket().onclose({ code: 1006 }));
  await advanceTime(31_000);

  expect(countAccountRequests()).toBe(2);
});

test('reconnects after the socket drops', async () => {
  await renderPipeline();

  act(() => getLatestSocket().onclose({ code: 1006 }));
  await advanceTime(1_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('checks the session at once when the server refuses the token', async () => {
  await renderPipeline();

  act(() => getLatestSocket().onclose({ code: 1008 }));
  await advanceTime(0);

  expect(countAccountRequests()).toBe(1);
});
