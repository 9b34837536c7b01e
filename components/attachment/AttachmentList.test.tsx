import { screen, waitFor } from '@testing-library/react-native';

import { buildAttachment, buildReply } from '@/test/factories/messages';
import { mockApi } from '@/test/mockApi';
import { renderConversation } from '@/test/renderConversation';
import type { Attachment } from '@/types/api';

const DOWNLOAD_URL = 'https://book.example.com/attachments/attachment-1';
const PDF = buildAttachment({
  filename: 'plan.pdf',
  contentType: 'application/pdf',
  isImage: false,
});

function renderAttachments(attachments: Attachment[]) {
  return renderConversation({ messages: [buildReply({ attachments })] });
}

test('requests a photo with the session token', async () => {
  await renderAttachments([buildAttachment()]);

  expect(await screen.findByLabelText('oven.jpg')).toHaveProp('source', [
    { uri: DOWNLOAD_URL, headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test('wraps from the last photo to the first in the viewer', async () => {
  const { user } = await renderAttachments([buildAttachment(), buildAttachment({ id: 'second' })]);
  await user.press(await screen.findByRole('button', { name: 'Open photo 2 of 2' }));

  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
});

test('opens a file in the share sheet', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  mockApi.onGet(DOWNLOAD_URL).reply(200, bytes.buffer);
  const { user, services } = await renderAttachments([PDF]);

  await user.press(await screen.findByRole('button', { name: /plan\.pdf/ }));

  const expectedFile = { filename: 'plan.pdf', mimeType: 'application/pdf', bytes };
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
});

test('reports a failed download', async () => {
  mockApi.onGet(DOWNLOAD_URL).reply(404, { code: 'not_found', message: 'This file is gone.' });
  const { user } = await renderAttachments([PDF]);

  await user.press(await screen.findByRole('button', { name: /plan\.pdf/ }));

  expect(await screen.findByText('This file is gone.')).toBeOnTheScreen();
});
