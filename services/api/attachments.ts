import { downloadBytes } from '@/services/api/download';
import { httpClient } from '@/services/api/httpClient';

export function buildAttachmentUrl(attachmentId: string): string {
  return httpClient.getUri({ url: `/attachments/${attachmentId}` });
}

export function downloadAttachment(attachmentId: string): Promise<Uint8Array<ArrayBuffer>> {
  return downloadBytes(buildAttachmentUrl(attachmentId));
}
