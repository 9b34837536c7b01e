import { screen } from '@testing-library/react-native';

import { appendEntry } from '@/services/sendQueue';
import { advanceTime } from '@/test/clock';
import { buildQueuedMessage } from '@/test/factories/sendQueue';
import { getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import { THREAD_URL } from '@/test/renderConversation';

async function openMessageToDeletedLead() {
  await appendEntry('user-1', buildQueuedMessage());
  mockApi
    .onPost(THREAD_URL)
    .reply(404, { code: 'not_found', message: 'This lead is no longer available.' });
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: "1 message couldn't be sent" }));
  return user;
}

test('shows the text of a refused message, with the reason', async () => {
  await openMessageToDeletedLead();

  expect(screen.getByText('We bring everything.')).toBeOnTheScreen();
  expect(
    screen.getByRole('alert', { name: 'This lead is no longer available.' }),
  ).toBeOnTheScreen();
});

test('sends the message again on Retry', async () => {
  const user = await openMessageToDeletedLead();

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(100);

  expect(getRequestBodies('post', THREAD_URL)).toHaveLength(2);
});

test('disappears after Delete', async () => {
  const user = await openMessageToDeletedLead();

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await advanceTime(100);

  expect(screen.queryByText(/couldn't be sent|Failed messages/)).toBeNull();
});

test('restores a deleted message on Undo', async () => {
  const user = await openMessageToDeletedLead();
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText("1 message couldn't be sent")).toBeOnTheScreen();
});
