import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { spacing } from '@/constants/theme';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  overline: string;
  actions?: ReactNode;
}

/** The header of a tab screen. `children` are drawn below the title. */
export function TabHeader({ title, overline, actions, children }: TabHeaderProps) {
  return (
    <HeaderFrame>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {overline}
          </AppText>
          <AppText variant="title" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
