import { httpClient } from '@/services/api/httpClient';
import type { LoginRequest, MagicLinkRequest, Session, SignupRequest } from '@/types/api';

export async function signUp(request: SignupRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/signup', request)).data;
}

export async function logIn(request: LoginRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/login', request)).data;
}

export async function logOut(): Promise<void> {
  await httpClient.post('/auth/logout');
}

export async function sendMagicLink(request: MagicLinkRequest): Promise<void> {
  await httpClient.post('/auth/magic', request);
}

export async function redeemEmailToken(token: string): Promise<Session> {
  return (await httpClient.post<Session>('/auth/magic/verify', { token })).data;
}
