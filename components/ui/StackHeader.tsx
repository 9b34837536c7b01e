import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { sizes, spacing } from '@/constants/theme';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** The header of a pushed screen. `children` are drawn below the title. */
export function StackHeader({ title, action, children }: StackHeaderProps) {
  return (
    <HeaderFrame>
      <View style={styles.row}>
        <BackButton />
        <AppText
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
