import { buildMessage } from '@/test/factories/messages';
import { mergeThread, unwrapLines } from '@/utils/thread';

test('shows a queued message once when the server already has it', () => {
  const message = buildMessage();

  const thread = mergeThread(
    [message],
    [{ ...message, type: 'message', leadName: 'Priya Raman', createdAt: message.sentAt }],
  );

  expect(thread).toEqual([message]);
});

test('rejoins a sentence that a mail client wrapped', () => {
  const firstLine = 'Wednesday works for us, but please ring the bell twice because the dog';

  expect(unwrapLines(`${firstLine}\nsleeps.`)).toBe(`${firstLine} sleeps.`);
});

test('keeps the line breaks of a list', () => {
  expect(unwrapLines('Please do:\nkitchen\nhall')).toBe('Please do:\nkitchen\nhall');
});
