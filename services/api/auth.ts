import { httpClient } from '@/services/api/httpClient';
import type { LoginRequest, Session } from '@/types/api';

export async function logIn(request: LoginRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/login', request)).data;
}

export async function logOut(): Promise<void> {
  await httpClient.post('/auth/logout');
}
