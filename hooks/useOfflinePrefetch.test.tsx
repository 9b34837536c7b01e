import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { emitLink, setDeviceConnected } from '@/test/device';
import { buildLead } from '@/test/factories/leads';
import { buildConversation, buildReply } from '@/test/factories/messages';
import { buildPage, countGetRequests, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import { THREAD_URL } from '@/test/renderConversation';
import type { Lead } from '@/types/api';

async function prefetchConversation(pipelineLeads: Lead[]) {
  mockApi.onGet('/leads').reply(200, buildPage(pipelineLeads));
  mockApi.onGet('/conversations').reply(200, buildPage([buildConversation()]));
  mockApi.onGet('/leads/lead-1').reply(200, buildLead());
  mockApi.onGet(THREAD_URL).reply(200, buildPage([buildReply({ body: 'Tuesday works.' })]));
  await renderApp();
  await advanceTime(1_000);
}

test('opens a recent conversation offline although its lead is in no list', async () => {
  await prefetchConversation([]);
  await setDeviceConnected(false);

  await emitLink('leads/lead-1/messages');

  expect(await screen.findByText('Tuesday works.')).toBeOnTheScreen();
});

test('does not fetch a lead that a list holds', async () => {
  await prefetchConversation([buildLead()]);

  expect(countGetRequests('/leads/lead-1')).toBe(0);
});

test("fetches a lead whose copy in a list is older than the inbox's", async () => {
  await prefetchConversation([buildLead({ updatedAt: '2026-01-01T00:00:00Z' })]);

  expect(countGetRequests('/leads/lead-1')).toBe(1);
});
