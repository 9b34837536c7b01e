import { httpClient } from '@/services/api/httpClient';
import type {
  Account,
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeleteAccountRequest,
} from '@/types/api';

export async function fetchAccount(): Promise<Account> {
  return (await httpClient.get<Account>('/me')).data;
}

export async function changePassword(request: ChangePasswordRequest): Promise<void> {
  await httpClient.put('/me/password', request);
}

export async function changeEmail(request: ChangeEmailRequest): Promise<void> {
  await httpClient.put('/me/email', request);
}

export async function resendVerificationEmail(): Promise<void> {
  await httpClient.post('/me/email/verification');
}

export async function deleteAccount(request: DeleteAccountRequest): Promise<void> {
  await httpClient.post('/me/delete', request);
}
