import { screen, type userEvent } from '@testing-library/react-native';

import { buildLead } from '@/test/factories/leads';
import { buildPage, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import type { Lead, Message } from '@/types/api';

export const THREAD_URL = '/leads/lead-1/messages';

interface ConversationOptions extends RenderAppOptions {
  lead?: Lead;
  /** Newest first. */
  messages?: Message[];
}

export async function renderConversation({
  lead = buildLead(),
  messages = [],
  ...appOptions
}: ConversationOptions = {}) {
  mockApi.onGet(`/leads/${lead.id}`).reply(200, lead);
  mockApi.onGet(`/leads/${lead.id}/messages`).reply(200, buildPage(messages));
  const app = await renderApp({ path: `leads/${lead.id}/messages`, ...appOptions });
  await screen.findByText(/^Quote request/);
  return app;
}

export async function sendMessage(user: ReturnType<typeof userEvent.setup>, body: string) {
  await user.paste(screen.getByLabelText('Message'), body);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}
