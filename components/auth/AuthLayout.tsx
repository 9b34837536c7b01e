import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { radius, sizes, spacing } from '@/constants/theme';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function AuthLayout({ title, subtitle, hasBackButton, footer, children }: AuthLayoutProps) {
  const header = (
    <HeaderFrame hasBorder={false}>{hasBackButton ? <BackButton /> : <Wordmark />}</HeaderFrame>
  );

  return (
    <Screen header={header} background="surface">
      <ScrollContent style={styles.content}>
        <View style={styles.introduction}>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
        {children}
      </ScrollContent>
      {footer && (
        <ScreenFooter>
          <View style={styles.footer}>{footer}</View>
        </ScreenFooter>
      )}
    </Screen>
  );
}

function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Image source={require('@/assets/images/icon.png')} alt="" style={styles.logo} />
      <AppText variant="subtitle">Porchlight</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  introduction: { gap: spacing.sm, marginTop: spacing.xl, marginBottom: spacing.lg },
  wordmark: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    marginLeft: spacing.sm,
  },
  logo: { width: 40, height: 40, borderRadius: radius.control },
});
