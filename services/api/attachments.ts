import { httpClient } from '@/services/api/httpClient';

// A file can be 25 MB, which a slow connection does not deliver within the default timeout.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export function buildAttachmentUrl(attachmentId: string): string {
  return httpClient.getUri({ url: `/attachments/${attachmentId}` });
}

export async function downloadAttachment(attachmentId: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await httpClient.get<ArrayBuffer>(buildAttachmentUrl(attachmentId), {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
