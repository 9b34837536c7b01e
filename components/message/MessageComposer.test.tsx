import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { setDeviceConnected } from '@/test/device';
import { buildLead } from '@/test/factories/leads';
import { buildMessage, buildMessageTemplate } from '@/test/factories/messages';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { pressButton } from '@/test/pressButton';
import { renderConversation, sendMessage, THREAD_URL } from '@/test/renderConversation';

async function sendRefusedMessage() {
  mockApi.onPost(THREAD_URL).reply(429, { code: 'too_many_requests', message: 'Try tomorrow.' });
  const { user } = await renderConversation();
  await sendMessage(user, 'See you at 10.');
  await screen.findByText('Failed');
  return user;
}

async function typeDraftAndCloseApp() {
  const { user } = await renderConversation();
  await user.paste(screen.getByLabelText('Message'), 'Half a thought');
  screen.unmount();
}

test('sends the trimmed text', async () => {
  const { user } = await renderConversation();

  await sendMessage(user, ' See you at 10. ');

  await waitFor(() =>
    expect(getRequestBodies('post', THREAD_URL)).toMatchObject([{ body: 'See you at 10.' }]),
  );
});

test('clears the draft after sending', async () => {
  const { user } = await renderConversation();

  await sendMessage(user, 'See you at 10.');

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

test('queues one Pending message for a double tap while offline', async () => {
  const { user } = await renderConversation();
  await setDeviceConnected(false);
  await user.paste(screen.getByLabelText('Message'), 'See you at 10.');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime(100);

  expect(screen.getAllByText('Pending')).toHaveLength(1);
});

test('disables Send for blank text', async () => {
  const { user } = await renderConversation();

  await user.paste(screen.getByLabelText('Message'), '  ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('says by how much a message is too long', async () => {
  const { user } = await renderConversation();

  await user.paste(screen.getByLabelText('Message'), 'x'.repeat(10_002));

  expect(screen.getByRole('alert', { name: 'Shorten this by 2 characters.' })).toBeOnTheScreen();
});

test('shows a refused message with its text and the reason', async () => {
  await sendRefusedMessage();

  expect(screen.getByText('See you at 10.')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Try tomorrow.' })).toBeOnTheScreen();
});

test('retries a refused message under the same id', async () => {
  const user = await sendRefusedMessage();
  const [request] = getRequestBodies('post', THREAD_URL);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(getRequestBodies('post', THREAD_URL)).toEqual([request, request]));
});

test('deletes a refused message after confirmation', async () => {
  const user = await sendRefusedMessage();

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(screen.getByRole('button', { name: 'Delete message' }));
  await screen.findByLabelText('Message');

  expect(screen.queryByText('See you at 10.')).toBeNull();
});

test('restores the draft after the app was closed', async () => {
  await typeDraftAndCloseApp();

  await renderConversation();

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test("does not show one lead's draft for another", async () => {
  await typeDraftAndCloseApp();

  await renderConversation({ lead: buildLead({ id: 'lead-2' }) });
  await advanceTime(100);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test("appends a template to the draft, with the customer's first name", async () => {
  mockApi.onGet('/message-templates').reply(200, buildPage([buildMessageTemplate()]));
  const { user } = await renderConversation();
  await user.paste(screen.getByLabelText('Message'), 'Thanks!');

  await user.press(screen.getByRole('button', { name: 'Saved replies' }));
  await user.press(await screen.findByRole('button', { name: /Prices/ }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thanks!\n\nHi Priya, it is $240.');
});

test('puts a scheduling link in the draft', async () => {
  mockApi.onPost('/leads/lead-1/scheduling-links').reply(201, { url: 'https://example.com/s' });
  const { user } = await renderConversation();

  await user.press(screen.getByRole('button', { name: 'Saved replies' }));
  await user.press(screen.getByRole('button', { name: /pick a time/ }));
  await user.press(screen.getByRole('button', { name: 'Add link to message' }));

  expect(
    await screen.findByDisplayValue('Pick a time that works for you: https://example.com/s'),
  ).toBeOnTheScreen();
});

test('omits a long first name from the placeholder', async () => {
  await renderConversation({ lead: buildLead({ name: 'Maximiliana Raman' }) });

  expect(screen.getByPlaceholderText('Write an email…')).toBeOnTheScreen();
});

describe('template chips', () => {
  beforeEach(() => {
    mockApi.onGet('/message-templates').reply(200, buildPage([buildMessageTemplate()]));
  });

  test('fill the draft of a first message', async () => {
    await renderConversation();

    await pressButton('Start with Prices');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Priya, it is $240.');
  });

  test('are hidden once the thread has a message', async () => {
    await renderConversation({ messages: [buildMessage()] });

    await advanceTime(100);

    expect(screen.queryByRole('button', { name: 'Start with Prices' })).toBeNull();
  });
});
