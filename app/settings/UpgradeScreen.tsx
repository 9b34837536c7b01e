import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { OfferCard } from '@/components/subscription/OfferCard';
import { OfferDetails } from '@/components/subscription/OfferDetails';
import { PlanHero } from '@/components/subscription/PlanHero';
import { ProFeatureList } from '@/components/subscription/ProFeatureList';
import { PurchaseFooter } from '@/components/subscription/PurchaseFooter';
import { Badge } from '@/components/ui/Badge';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { PRO_FEATURES } from '@/constants/proFeatures';
import { useMembership } from '@/context/MembershipContext';
import { useSubscription } from '@/hooks/useSubscription';
import type { RootScreenProps } from '@/navigation/types';

const GENERAL_INTRODUCTION = {
  title: 'More jobs.\nLess juggling.',
  message: 'Pro grows with your business.',
};

export function UpgradeScreen({ navigation, route }: RootScreenProps<'Upgrade'>) {
  const { business, isOwner } = useMembership();
  const isFocused = useIsFocused();
  // Until the subscription loads, assume that a business that never had Pro can start the trial.
  const isTrialAvailable = useSubscription().data?.isTrialAvailable ?? !business.proExpiresAt;
  const requestedFeature = PRO_FEATURES.find(({ feature }) => feature === route.params?.feature);

  // Closing on Pro lets useProGate resume the action that opened this screen.
  useEffect(() => {
    if (isFocused && business.plan === 'pro') navigation.goBack();
  }, [business.plan, isFocused, navigation]);

  const header = (
    <HeaderFrame hasBorder={false}>
      <IconButton icon="close" label="Close" onPress={navigation.goBack} />
    </HeaderFrame>
  );

  return (
    <Screen header={header} background="surface">
      <ScrollContent style={styles.content}>
        <PlanHero
          badge={<Badge tone="pro" label="Porchlight Pro" />}
          {...(requestedFeature?.introduction ?? GENERAL_INTRODUCTION)}
        />
        {!isOwner && (
          <OfferCard
            title="Ask the owner"
            message="Only the owner can renew Pro. Until then you can read your leads, and add notes to or dismiss your own bookings."
          />
        )}
        <ProFeatureList firstFeature={requestedFeature?.feature} />
        {isOwner && <OfferDetails isTrialAvailable={isTrialAvailable} />}
      </ScrollContent>
      {isOwner && <PurchaseFooter isTrialAvailable={isTrialAvailable} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
