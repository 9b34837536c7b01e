import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/context/SessionContext';
import { accountQueryKeys, invitationQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { useStartLinkSession } from '@/hooks/useLinkSession';
import { useResetToHome } from '@/hooks/useResetToHome';
import type { MagicLinkPurpose } from '@/navigation/types';
import { redeemEmailToken } from '@/services/api/auth';
import { showSuccessToast } from '@/utils/feedback';

export type EmailLinkPurpose = MagicLinkPurpose | 'verification';

/** Redeems `linkToken`, then opens the home screen. A failure is retried on a change of session. */
export function useRedeemEmailLink(linkToken: string, purpose: EmailLinkPurpose) {
  const queryClient = useQueryClient();
  const sessionToken = useSession().token;
  const startLinkSession = useStartLinkSession({ isPasswordReset: purpose === 'passwordReset' });
  const resetToHome = useResetToHome();
  const invalidateAccount = useInvalidateQueries(accountQueryKeys.all, invitationQueryKeys.all);

  async function completeVerification() {
    showSuccessToast('Email verified');
    resetToHome();
    // Invalidation does not restart a first fetch, which may have read the address as unverified.
    await queryClient.cancelQueries({ queryKey: accountQueryKeys.all });
    invalidateAccount();
  }

  const redemption = useMutation({
    mutationFn: () => redeemEmailToken(linkToken),
    onSuccess: ({ token }) =>
      purpose === 'verification' ? completeVerification() : startLinkSession(token),
    meta: { isErrorShownInline: true },
  });

  const redeemLink = useEffectEvent(() => {
    if (redemption.isIdle || redemption.isError) redemption.mutate();
  });
  useEffect(() => redeemLink(), [linkToken, sessionToken]);

  return redemption;
}
