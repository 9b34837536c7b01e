import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMembership } from '@/context/MembershipContext';
import { useServices } from '@/context/ServicesContext';
import { storeQueryKeys } from '@/hooks/queryKeys';
import { submitPurchase } from '@/services/purchases';

/**
 * Sends the owner's store subscription to the server on launch, foreground, reconnect and each
 * store update. This completes a purchase that was interrupted or approved later.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const { isOwner } = useMembership();

  const { refetch } = useQuery({
    queryKey: storeQueryKeys.entitlement,
    queryFn: async () => {
      const purchaseToken = await billing.getEntitlement();
      return purchaseToken ? submitPurchase(billing, purchaseToken) : null;
    },
    enabled: isOwner,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
  });

  useEffect(() => {
    if (isOwner) return billing.subscribeToPurchaseUpdates(() => refetch());
  }, [billing, isOwner, refetch]);
}
