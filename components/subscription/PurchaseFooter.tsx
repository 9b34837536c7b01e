import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import {
  useProOffer,
  usePurchasePro,
  useRestorePurchase,
  useStartTrial,
} from '@/hooks/useSubscription';

export function PurchaseFooter({ isTrialAvailable }: { isTrialAvailable: boolean }) {
  const { data: offer, isLoading: isOfferLoading } = useProOffer();
  const startTrial = useStartTrial();
  const purchasePro = usePurchasePro();
  const restorePurchase = useRestorePurchase();
  const isAnyPending = startTrial.isPending || purchasePro.isPending || restorePurchase.isPending;
  const isStoreSetUp = offer !== null;

  function getButtonProps({ mutate, isPending }: typeof startTrial) {
    return {
      onPress: () => mutate(),
      isLoading: isPending,
      isDisabled: isAnyPending && !isPending,
    };
  }

  if (!isTrialAvailable && (!isStoreSetUp || isOfferLoading)) return null;
  return (
    <ScreenFooter>
      {isTrialAvailable ? (
        <Button label="Start free trial" {...getButtonProps(startTrial)} />
      ) : (
        <Button label="Subscribe now" {...getButtonProps(purchasePro)} />
      )}
      {isStoreSetUp && (
        <View style={styles.secondaryActions}>
          {isTrialAvailable && (
            <Button variant="text" label="Subscribe now" {...getButtonProps(purchasePro)} />
          )}
          <Button variant="text" label="Restore purchase" {...getButtonProps(restorePurchase)} />
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
