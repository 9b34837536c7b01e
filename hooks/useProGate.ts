import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useMembership } from '@/context/MembershipContext';
import type { ProFeature } from '@/navigation/types';

/**
 * Returns a function that runs its action on Pro. On the free plan it opens Upgrade for `feature`,
 * and runs the action if the user returns with Pro while the calling component is still mounted.
 */
export function useProGate(feature: ProFeature): (action: () => void) => void {
  const navigation = useNavigation();
  const isPro = useMembership().business.plan === 'pro';
  const deferredAction = useRef<(() => void) | null>(null);

  const resumeAction = useEffectEvent(() => {
    const action = deferredAction.current;
    deferredAction.current = null;
    if (isPro) action?.();
  });

  useEffect(() => navigation.addListener('focus', () => resumeAction()), [navigation]);

  return (action) => {
    if (isPro) return action();
    deferredAction.current = action;
    navigation.navigate('Upgrade', { feature });
  };
}
