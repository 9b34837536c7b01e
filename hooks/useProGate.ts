import { useNavigation } from '@react-navigation/native';

import { useMembership } from '@/context/MembershipContext';
import type { ProFeature } from '@/navigation/types';

/** Returns a function that runs its action on Pro, and opens Upgrade for `feature` otherwise. */
export function useProGate(feature: ProFeature): (action: () => void) => void {
  const navigation = useNavigation();
  const { business } = useMembership();

  return (action) => {
    if (business.plan === 'pro') action();
    else navigation.navigate('Upgrade', { feature });
  };
}
