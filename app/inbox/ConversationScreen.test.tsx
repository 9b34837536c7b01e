import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { setAppState } from '@/test/device';
import { buildStaff } from '@/test/factories/account';
import { buildLead } from '@/test/factories/leads';
import { buildMessage, buildReply } from '@/test/factories/messages';
import { emitLiveEvent } from '@/test/fakes/FakeWebSocket';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import { renderConversation, THREAD_URL } from '@/test/renderConversation';

const FAILED_MESSAGE = buildMessage({ status: 'failed', failureReason: 'Their mailbox is full.' });

test('starts with the request', async () => {
  await renderConversation();

  expect(screen.getByText('Quote request · 6:58 AM')).toBeOnTheScreen();
  expect(screen.getByText('Deep clean')).toBeOnTheScreen();
});

test("separates the days in the business's time zone", async () => {
  const lead = buildLead({ createdAt: '2027-01-11T02:00:00Z' });
  const messages = [buildReply(), buildMessage({ sentAt: '2027-01-11T03:00:00Z' })];

  await renderConversation({ lead, messages });

  expect(await screen.findAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
});

test('loads earlier messages at the top of the history', async () => {
  mockApi.onGet('/leads/lead-1').reply(200, buildLead());
  mockApi.onGet(THREAD_URL, { params: { cursor: 'next' } }).reply(200, buildPage([buildMessage()]));
  mockApi.onGet(THREAD_URL).reply(200, buildPage([buildReply()], 'next'));
  await renderApp({ path: 'leads/lead-1/messages' });

  fireEvent(await screen.findByText('Wednesday works.'), 'endReached');

  expect(await screen.findByText('Would Wednesday suit?')).toBeOnTheScreen();
});

test.each([
  [buildMessage({ author: { id: 'staff-1', name: 'Luis Ortega' } }), /^Luis · 6:59 AM/],
  [buildReply({ senderAddress: 'arun@example.com' }), 'arun@example.com · 6:59 AM'],
  [buildReply({ isAutomatic: true }), 'Automatic reply · 6:59 AM'],
])('names an unexpected sender (%#)', async (message, expectedCaption) => {
  await renderConversation({ messages: [message] });

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

test('excludes a trailing period from a linked URL', async () => {
  await renderConversation({ messages: [buildReply({ body: 'See https://example.com/oven.' })] });

  expect(await screen.findByRole('link', { name: 'https://example.com/oven' })).toBeOnTheScreen();
});

test('shows the full email on request', async () => {
  mockApi.onGet('/messages/reply-1/full-text').reply(200, { text: 'Yes. > Which day?' });
  const { user } = await renderConversation({ messages: [buildReply({ hasFullText: true })] });

  await user.press(await screen.findByRole('button', { name: 'Show full email' }));

  expect(await screen.findByText('Yes. > Which day?')).toBeOnTheScreen();
});

test('marks an unread reply as read', async () => {
  await renderConversation({ messages: [buildReply({ read: false })] });

  await waitFor(() => expect(getRequestBodies('post', `${THREAD_URL}/read`)).toHaveLength(1));
});

test('leaves a reply unread while the app is in the background', async () => {
  await renderConversation();
  await setAppState('background');
  mockApi.onGet(THREAD_URL).reply(200, buildPage([buildReply({ read: false })]));

  await emitLiveEvent({ type: 'message.received', leadId: 'lead-1' });
  await screen.findByText('Wednesday works.');
  await advanceTime(1_000);

  expect(getRequestBodies('post', `${THREAD_URL}/read`)).toEqual([]);
});

test('shows why a message failed', async () => {
  await renderConversation({ messages: [FAILED_MESSAGE] });

  expect(await screen.findByRole('alert', { name: 'Their mailbox is full.' })).toBeOnTheScreen();
});

test('retries a failed delivery', async () => {
  const { user } = await renderConversation({ messages: [FAILED_MESSAGE] });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onPost('/messages/message-1/retry').reply(200, buildMessage({ status: 'pending' }));
  mockApi.onGet(THREAD_URL).reply(200, buildPage([buildMessage()]));

  await user.press(retryButton);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('replaces the composer with Call, Text and Add email for a lead without email', async () => {
  await renderConversation({ lead: buildLead({ email: null }) });

  expect(screen.getAllByRole('button', { name: /^(Call|Text|Add email)$/ })).toHaveLength(3);
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('gives read-only staff the reason and no way to send', async () => {
  await renderConversation({
    member: buildStaff({ isReadOnly: true }),
    messages: [FAILED_MESSAGE],
  });
  await screen.findByText('Failed');

  expect(screen.getByText(/^Pro has ended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Send|Retry|Book appointment)$/ })).toBeNull();
});

test('keeps the composer when the history fails to load', async () => {
  mockApi.onGet('/leads/lead-1').reply(200, buildLead());
  mockApi.onGet(THREAD_URL).reply(500);

  await renderApp({ path: 'leads/lead-1/messages' });

  expect(await screen.findByText("Couldn't load the messages.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
