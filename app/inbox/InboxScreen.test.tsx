import { screen, within } from '@testing-library/react-native';

import { setDeviceConnected } from '@/test/device';
import { buildLead } from '@/test/factories/leads';
import { buildConversation, buildMessage, summarizeMessage } from '@/test/factories/messages';
import { buildPage, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import { sendMessage } from '@/test/renderConversation';
import type { Conversation, Message } from '@/types/api';

/** Any filter matches nothing. */
function renderInbox(conversations: Conversation[] = [buildConversation()]) {
  mockApi
    .onGet('/conversations')
    .reply(({ params }) => [200, buildPage(params.isUnread || params.search ? [] : conversations)]);
  mockApi.onGet('/leads/lead-1').reply(200, buildLead());
  return renderApp({ path: 'inbox' });
}

function renderLastMessage(overrides: Partial<Message>) {
  return renderInbox([
    buildConversation({ lastMessage: summarizeMessage(buildMessage(overrides)) }),
  ]);
}

function findRow() {
  return screen.findByRole('button', { name: /Priya Raman/ });
}

test('opens Pipeline from an empty inbox', async () => {
  const { user } = await renderInbox([]);

  await user.press(await screen.findByRole('button', { name: 'See your leads' }));

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('marks an unread conversation', async () => {
  await renderInbox([buildConversation({ isUnread: true })]);

  expect(within(await findRow()).getByLabelText('Unread')).toBeOnTheScreen();
});

test('shows the unread count', async () => {
  mockApi.onGet('/conversations/unread-count').reply(200, { count: 2 });

  await renderInbox();

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test.each([
  ['owner-1', 'You: Would Wednesday suit?'],
  ['staff-1', 'Robin: Would Wednesday suit?'],
])('previews a message by %s as "%s"', async (id, expectedPreview) => {
  await renderLastMessage({ author: { id, name: 'Robin Hale' } });

  expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
});

test.each([
  ['2027-01-11T11:30:00Z', '6:30 AM'],
  ['2027-01-11T04:30:00Z', 'Yesterday'],
  ['2027-01-08T15:00:00Z', 'Fri'],
  ['2027-01-04T15:00:00Z', 'Jan 4'],
  ['2026-01-04T15:00:00Z', 'Jan 4, 2026'],
])('shows %s as "%s"', async (sentAt, expectedTime) => {
  await renderLastMessage({ sentAt });

  expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
});

test('flags a failed message', async () => {
  await renderLastMessage({ status: 'failed' });

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test('previews a message that was queued offline', async () => {
  const { user } = await renderInbox();
  const row = await findRow();
  await setDeviceConnected(false);
  await user.press(row);

  await sendMessage(user, 'See you at 10.');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await findRow()).toHaveTextContent(/Pending.*See you at 10\./);
});

test('filters by unread', async () => {
  const { user } = await renderInbox();

  await user.press(await screen.findByRole('tab', { name: 'Unread' }));

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('returns to all conversations from a search without matches', async () => {
  const { user } = await renderInbox();
  await user.press(await screen.findByRole('button', { name: 'Search conversations' }));
  await user.paste(screen.getByLabelText('Customer or message'), 'oven');

  await user.press(await screen.findByRole('button', { name: 'Show all conversations' }));

  expect(await findRow()).toBeOnTheScreen();
});
