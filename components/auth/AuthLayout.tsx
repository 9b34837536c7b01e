import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { radius, sizes, spacing } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

const WIDE_GUTTER_MIN_WIDTH = 360;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function AuthLayout({ title, subtitle, hasBackButton, footer, children }: AuthLayoutProps) {
  const extraGutter = useExtraGutter();
  const isCompactHeight = useIsCompactHeight();
  const header = (
    <HeaderFrame hasBorder={false}>{hasBackButton ? <BackButton /> : <Wordmark />}</HeaderFrame>
  );

  return (
    <Screen header={header} background="surface">
      <ScrollContent style={{ paddingHorizontal: spacing.lg + extraGutter }}>
        <View style={[styles.introduction, isCompactHeight && styles.compactIntroduction]}>
          <AppText variant={isCompactHeight ? 'displaySmall' : 'display'} role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
        {children}
      </ScrollContent>
      {footer && (
        <ScreenFooter>
          <View style={[styles.footer, { paddingHorizontal: extraGutter }]}>{footer}</View>
        </ScreenFooter>
      )}
    </Screen>
  );
}

/** Returns what is added to the standard gutter, which is 0 on a narrow screen. */
function useExtraGutter(): number {
  return useWindowDimensions().width < WIDE_GUTTER_MIN_WIDTH ? 0 : spacing.sm;
}

function Wordmark() {
  const marginLeft = useExtraGutter();
  return (
    <View style={[styles.wordmark, { marginLeft }]}>
      <Image source={require('@/assets/images/icon.png')} alt="" style={styles.logo} />
      <AppText variant="subtitle">Porchlight</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  introduction: { gap: spacing.sm, marginTop: spacing.xl, marginBottom: spacing.lg },
  compactIntroduction: { marginTop: 0, marginBottom: spacing.xs },
  wordmark: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  logo: { width: 40, height: 40, borderRadius: radius.control },
});
