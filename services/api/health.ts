import { httpClient } from '@/services/api/httpClient';

const HEALTH_TIMEOUT_MS = 8_000;

export async function checkHealth(): Promise<void> {
  await httpClient.get('/health', { timeout: HEALTH_TIMEOUT_MS });
}
