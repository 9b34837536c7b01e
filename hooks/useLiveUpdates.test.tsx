import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { buildLead } from '@/test/factories/leads';
import { emitLiveEvent, FakeWebSocket, getLatestSocket } from '@/test/fakes/FakeWebSocket';
import { countGetRequests, mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { renderApp } from '@/test/renderApp';

async function renderPipeline() {
  mockLeads(buildLead());
  await renderApp();
  await screen.findByText('Priya Raman');
  mockApi.resetHistory();
}

test('sends the token in the first frame', async () => {
  await renderPipeline();

  getLatestSocket().onopen();

  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"session-token"}');
});

test('shows a lead after its lead.created event', async () => {
  await renderPipeline();
  mockLeads(buildLead({ id: 'lead-2', name: 'Tom Okafor' }), buildLead());

  await emitLiveEvent({ type: 'lead.created', leadId: 'lead-2' });

  expect(await screen.findByText('Tom Okafor')).toBeOnTheScreen();
});

test.each(['/leads', '/leads/counts'])(
  'refetches %s 3 times for a burst of 100 lead events in 2 seconds',
  async (url) => {
    await renderPipeline();

    for (let index = 0; index < 100; index++) {
      await emitLiveEvent({ type: 'lead.created', leadId: `lead-${index}` });
      await advanceTime(20);
    }
    await advanceTime(2_000);

    expect(countGetRequests(url)).toBe(3);
  },
);

test('does not poll while the socket is ready', async () => {
  await renderPipeline();
  await emitLiveEvent({ type: 'connection.ready' });
  mockApi.resetHistory();

  await advanceTime(31_000);

  expect(countGetRequests('/me')).toBe(0);
});

test('polls every 15 seconds after the socket drops', async () => {
  await renderPipeline();
  await emitLiveEvent({ type: 'connection.ready' });
  mockApi.resetHistory();

  act(() => getLatestSocket().onclose({ code: 1006 }));
  await advanceTime(31_000);

  expect(countGetRequests('/me')).toBe(2);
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

  expect(countGetRequests('/me')).toBe(1);
});
