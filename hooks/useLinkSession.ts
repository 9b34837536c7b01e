import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useHomeRouteName, useResetToHome } from '@/hooks/useResetToHome';

/**
 * Returns a function that starts the session of an emailed link. Once the account has loaded, the
 * home screen replaces the calling one, with NewPassword above it if the user needs a password.
 */
export function useStartLinkSession({ isPasswordReset = false } = {}) {
  const { token, startSession } = useSession();
  const { data: account, isError } = useAccount();
  const homeRouteName = useHomeRouteName();
  const resetToHome = useResetToHome();
  const [linkSessionToken, setLinkSessionToken] = useState<string>();

  // The navigator declares an account's screens one render after that account loads.
  const isHomeDeclared = homeRouteName === (account?.member ? 'Tabs' : 'Onboarding');
  const isReady = token === linkSessionToken && (account ? isHomeDeclared : isError);

  const openHomeScreen = useEffectEvent(() => {
    const needsPassword = isPasswordReset || account?.user.hasPassword === false;
    resetToHome(needsPassword ? 'NewPassword' : undefined);
  });

  useEffect(() => {
    if (isReady) openHomeScreen();
  }, [isReady]);

  return async (sessionToken: string): Promise<void> => {
    await startSession(sessionToken);
    setLinkSessionToken(sessionToken);
  };
}
