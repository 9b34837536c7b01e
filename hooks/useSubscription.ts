import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMembership } from '@/context/MembershipContext';
import { useServices } from '@/context/ServicesContext';
import {
  accountQueryKeys,
  memberQueryKeys,
  storeQueryKeys,
  subscriptionQueryKeys,
} from '@/hooks/queryKeys';
import { fetchSubscription, startTrial } from '@/services/api/subscription';
import { fetchProOffer, submitPurchase } from '@/services/purchases';
import type { Subscription } from '@/types/api';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

const NO_SUBSCRIPTION_MESSAGE = "This store account doesn't have an active Pro subscription.";

export function useSubscription() {
  return useQuery({ queryKey: subscriptionQueryKeys.all, queryFn: fetchSubscription });
}

export function useProOffer() {
  const { billing } = useServices();
  return useQuery({ queryKey: storeQueryKeys.offer, queryFn: () => fetchProOffer(billing) });
}

export function useStartTrial() {
  const completeUpgrade = useCompleteUpgrade('Your free trial has started');
  return useMutation({ mutationFn: async () => completeUpgrade(await startTrial()) });
}

export function usePurchasePro() {
  const { billing } = useServices();
  const { business } = useMembership();
  const completeUpgrade = useCompleteUpgrade("You're on Pro. Thank you!");

  return useMutation({
    mutationFn: async () => {
      const result = await billing.purchase(business.id);
      if (result.status === 'purchased') {
        await completeUpgrade(await submitPurchase(billing, result.purchaseToken));
      } else if (result.status === 'pending') {
        showSuccessToast('Pro will start as soon as the store approves your payment');
      }
    },
  });
}

export function useRestorePurchase() {
  const { billing } = useServices();
  const completeUpgrade = useCompleteUpgrade('Your subscription is restored');

  return useMutation({
    mutationFn: async () => {
      const purchaseToken = await billing.restore();
      if (!purchaseToken) throw new Error(NO_SUBSCRIPTION_MESSAGE);
      await completeUpgrade(await submitPurchase(billing, purchaseToken));
    },
  });
}

/** Returns a function that refetches the plan, caches `subscription` and shows `successMessage`. */
function useCompleteUpgrade(successMessage: string) {
  const queryClient = useQueryClient();

  return async (subscription: Subscription) => {
    if (!subscription.active) throw new Error(NO_SUBSCRIPTION_MESSAGE);
    await queryClient.invalidateQueries({ queryKey: accountQueryKeys.all });
    void queryClient.invalidateQueries({ queryKey: memberQueryKeys.all });
    queryClient.setQueryData(subscriptionQueryKeys.all, subscription);
    playSuccessHaptic();
    showSuccessToast(successMessage);
  };
}
