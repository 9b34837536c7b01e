import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { sizes, spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { ProOffer } from '@/services/purchases';
import { STORE_NAMES } from '@/utils/subscription';

export function RenewalTerms({ offer }: { offer: ProOffer }) {
  const storeName = STORE_NAMES[useServices().billing.store];
  return (
    <View>
      <AppText variant="caption" color="textMuted" align="center">
        If you subscribe, your {storeName} account is charged{' '}
        <AppText variant="captionStrong">{offer.price} today and every month</AppText>. It renews
        automatically unless you cancel at least 24 hours before the next charge.
      </AppText>
      <View style={styles.links}>
        {offer.termsUrl !== null && <LegalLink label="Terms of use" url={offer.termsUrl} />}
        {offer.privacyPolicyUrl !== null && (
          <LegalLink label="Privacy policy" url={offer.privacyPolicyUrl} />
        )}
      </View>
    </View>
  );
}

function LegalLink({ label, url }: { label: string; url: string }) {
  return (
    <AppPressable role="link" onPress={() => openBrowserAsync(url)} style={styles.link}>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
