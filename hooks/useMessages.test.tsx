import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { emitLink, setDeviceConnected } from '@/test/device';
import { buildConversation, buildReply } from '@/test/factories/messages';
import { buildPage, mockApi } from '@/test/mockApi';
import { renderConversation, THREAD_URL } from '@/test/renderConversation';

function mockInbox({ isUnread }: { isUnread: boolean }) {
  mockApi.onGet('/conversations').reply(200, buildPage([buildConversation({ isUnread })]));
}

test('marks a conversation as read in the prefetched inbox', async () => {
  mockInbox({ isUnread: true });
  mockApi.onPost(`${THREAD_URL}/read`).reply(() => {
    mockInbox({ isUnread: false });
    return [204];
  });
  await renderConversation({ messages: [buildReply({ read: false })] });
  await advanceTime(1_000);
  await setDeviceConnected(false);

  await emitLink('inbox');

  await screen.findByRole('heading', { name: 'Inbox' });
  expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
});
