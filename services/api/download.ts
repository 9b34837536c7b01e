import { httpClient } from '@/services/api/httpClient';

// A file can be 25 MB, which a slow connection does not deliver within the default timeout.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function downloadBytes(
  path: string,
  params?: object,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await httpClient.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
