import { useMutation } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { buildAttachmentUrl, downloadAttachment } from '@/services/api/attachments';
import type { Attachment } from '@/types/api';

export function useAttachmentImageSource(attachmentId: string): ImageSource {
  const { token } = useSession();
  return { uri: buildAttachmentUrl(attachmentId), headers: { Authorization: `Bearer ${token}` } };
}

/** Downloads the attachment and opens the share sheet, from which it can be viewed or saved. */
export function useShareAttachment({ id, filename, contentType }: Attachment) {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({ filename, mimeType: contentType, bytes: await downloadAttachment(id) }),
  });
}
