import { setSessionToken } from '@/services/api/httpClient';
import { replayQueue } from '@/services/queueReplay';
import { appendEntry } from '@/services/sendQueue';
import { buildLead } from '@/test/factories/leads';
import { buildMessage } from '@/test/factories/messages';
import { buildQueuedMessage, buildQueuedStageChange } from '@/test/factories/sendQueue';
import { mockApi } from '@/test/mockApi';

beforeEach(async () => {
  setSessionToken('first-token');
  mockApi.onPost().reply(201, buildMessage());
  mockApi.onPatch().reply(200, buildLead());
  await Promise.all([
    appendEntry('user-1', buildQueuedMessage()),
    appendEntry('user-1', buildQueuedStageChange()),
  ]);
});

function listRequestMethods() {
  return mockApi.history.map(({ method }) => method);
}

test('sends each entry once when two replays overlap', async () => {
  await Promise.all([replayQueue('user-1', 'first-token'), replayQueue('user-1', 'first-token')]);

  expect(listRequestMethods()).toEqual(['post', 'patch']);
});

test('stops when the session changes between two entries', async () => {
  mockApi.onPost().reply(() => {
    setSessionToken('second-token');
    return [201, buildMessage()];
  });

  await replayQueue('user-1', 'first-token');

  expect(listRequestMethods()).toEqual(['post']);
});

test("sends only other leads' entries after one gets a 500", async () => {
  mockApi.onPost().reply(({ url }) => (url?.includes('lead-1') ? [500] : [201, buildMessage()]));
  await appendEntry('user-1', buildQueuedMessage({ id: 'queued-2', leadId: 'lead-2' }));

  await replayQueue('user-1', 'first-token');

  expect(mockApi.history.map(({ url }) => url)).toEqual([
    '/leads/lead-1/messages',
    '/leads/lead-2/messages',
  ]);
});
