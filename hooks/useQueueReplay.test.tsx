import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';

import { loadQueue } from '@/services/sendQueue';
import { advanceTime } from '@/test/clock';
import { setAppState, setDeviceConnected } from '@/test/device';
import { buildAccount, buildUser } from '@/test/factories/account';
import { buildMessage } from '@/test/factories/messages';
import { emitLiveEvent } from '@/test/fakes/FakeWebSocket';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { quitApp } from '@/test/quitApp';
import { renderApp } from '@/test/renderApp';
import { renderConversation, sendMessage, THREAD_URL } from '@/test/renderConversation';

function acceptMessage({ data }: AxiosRequestConfig): [number, object] {
  return [201, buildMessage(JSON.parse(data))];
}

function listPostedBodies() {
  return getRequestBodies('post', THREAD_URL).map(({ body }) => body);
}

async function sendOnline(body: string) {
  const { user } = await renderConversation();
  await sendMessage(user, body);
  await advanceTime(100);
}

async function sendOffline(...bodies: string[]) {
  const { user } = await renderConversation();
  await setDeviceConnected(false);
  for (const body of bodies) await sendMessage(user, body);
}

async function reconnectDevice() {
  await setDeviceConnected(true);
  await advanceTime(100);
}

describe('with a server that accepts messages', () => {
  beforeEach(() => {
    mockApi.onPost(THREAD_URL).reply(acceptMessage);
  });

  test('shows an offline message as Pending', async () => {
    await sendOffline('First');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('replays messages in order on reconnect', async () => {
    await sendOffline('First', 'Second', 'Third');

    await reconnectDevice();

    expect(listPostedBodies()).toEqual(['First', 'Second', 'Third']);
  });

  test('empties the queue once the messages are sent', async () => {
    await sendOffline('First', 'Second');

    await reconnectDevice();
    await advanceTime(100);

    expect(await loadQueue('user-1')).toEqual([]);
  });

  test('replays after the app was killed and the query cache expired', async () => {
    await sendOffline('First');
    await quitApp();
    jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));
    await setDeviceConnected(true);

    await renderApp();

    await waitFor(() => expect(listPostedBodies()).toEqual(['First']));
  });

  test('does not send a message that could not be stored', async () => {
    const { user } = await renderConversation();
    await user.paste(screen.getByLabelText('Message'), 'First');

    await jest.mocked(AsyncStorage.setItem).withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      () => user.press(screen.getByRole('button', { name: 'Send' })),
    );

    await screen.findByText(/Couldn't save this/);
    expect(listPostedBodies()).toEqual([]);
  });

  test('shows a sent message once before the thread is refetched', async () => {
    await sendOffline('First');
    mockApi.onGet(THREAD_URL).timeout();

    await reconnectDevice();

    await screen.findByText('Sent');
    expect(screen.getAllByText('First')).toHaveLength(1);
  });

  test('keeps a sent message when an earlier fetch of the thread responds late', async () => {
    const { user } = await renderConversation();
    mockApi
      .onGet(THREAD_URL)
      .reply(() => new Promise((resolve) => setTimeout(resolve, 3_000, [200, buildPage([])])));
    await emitLiveEvent({ type: 'message.updated' });
    mockApi.onGet(THREAD_URL).timeout();

    await sendMessage(user, 'First');
    await screen.findByText('Sent');
    await advanceTime(3_000);

    expect(screen.getAllByText('First')).toHaveLength(1);
  });
});

describe('after a transient failure', () => {
  test('repeats a timed-out request with the same id on the retry timer', async () => {
    mockApi.onPost(THREAD_URL).timeout();
    await sendOnline('First');
    const [firstRequest] = getRequestBodies('post', THREAD_URL);

    await advanceTime(20_000);

    expect(getRequestBodies('post', THREAD_URL)).toEqual([firstRequest, firstRequest]);
  });

  test('keeps the message Pending on a 5xx', async () => {
    mockApi.onPost(THREAD_URL).reply(502);

    await sendOnline('First');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('does not send a later message first', async () => {
    mockApi.onPost(THREAD_URL).timeout();
    await sendOffline('First', 'Second');

    await reconnectDevice();

    expect(listPostedBodies()).toEqual(['First']);
  });

  test('retries when the app returns to the foreground', async () => {
    mockApi.onPost(THREAD_URL).timeout();
    await sendOnline('First');
    await setAppState('background');
    mockApi.resetHistory();

    await setAppState('active');

    expect(listPostedBodies()).toEqual(['First']);
  });
});

describe('when the server refuses the first message', () => {
  beforeEach(() => {
    mockApi.onPost(THREAD_URL).replyOnce(429, { message: "You've reached today's limit." });
    mockApi.onPost(THREAD_URL).replyOnce(acceptMessage);
  });

  test('shows Failed with its text', async () => {
    await sendOnline('First');

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  test('sends the next message', async () => {
    await sendOffline('First', 'Second');

    await reconnectDevice();

    expect(listPostedBodies()).toEqual(['First', 'Second']);
  });
});

describe('after a 401', () => {
  async function signInAs(userId: string) {
    mockApi.onGet('/me').reply(200, buildAccount({ user: buildUser({ id: userId }) }));
    mockApi.onPost('/auth/login').reply(200, { token: 'second-token' });
    await userEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
    await screen.findByRole('heading', { name: 'Pipeline' });
    await advanceTime(1_000);
  }

  beforeEach(async () => {
    mockApi.onPost(THREAD_URL).reply(401);
    await sendOnline('First');
    mockApi.resetHistory();
    mockApi.onPost(THREAD_URL).reply(acceptMessage);
  });

  test('sends the message when the same user signs in again', async () => {
    await signInAs('user-1');

    expect(listPostedBodies()).toEqual(['First']);
  });

  test('does not send the message as another user', async () => {
    await signInAs('user-2');

    expect(listPostedBodies()).toEqual([]);
  });
});
