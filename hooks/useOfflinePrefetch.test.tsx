import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { emitLink, setDeviceConnected } from '@/test/device';
import { buildLead } from '@/test/factories/leads';
import { buildConversation, buildReply } from '@/test/factories/messages';
import { buildPage, countGetRequests, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

/** The leads are in no list of the pipeline. Their ids count up from lead-1. */
async function prefetchInbox(conversationCount: number) {
  const leads = Array.from({ length: conversationCount }, (_, index) =>
    buildLead({ id: `lead-${index + 1}` }),
  );
  const conversations = leads.map((lead) => buildConversation({ id: lead.id, lead }));
  mockApi.onGet('/conversations').reply(200, buildPage(conversations));
  mockApi.onGet(/messages$/).reply(200, buildPage([buildReply({ body: 'Tuesday works.' })]));
  leads.forEach((lead) => mockApi.onGet(`/leads/${lead.id}`).reply(200, lead));
  await renderApp();
  await advanceTime(1_000);
}

test('shows the messages of the 20th conversation offline', async () => {
  await prefetchInbox(20);
  await setDeviceConnected(false);

  await emitLink('leads/lead-20/messages');

  expect(await screen.findByText('Tuesday works.')).toBeOnTheScreen();
});

test('shows the composer of the 50th conversation offline', async () => {
  await prefetchInbox(50);
  await setDeviceConnected(false);

  await emitLink('leads/lead-50/messages');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('fetches an unchanged lead once', async () => {
  await prefetchInbox(1);

  await advanceTime(60_000);

  expect(countGetRequests('/leads/lead-1')).toBe(1);
});
