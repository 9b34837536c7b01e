import { httpClient } from '@/services/api/httpClient';
import type { Account } from '@/types/api';

export async function fetchAccount(): Promise<Account> {
  return (await httpClient.get<Account>('/me')).data;
}
