import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { spacing } from '@/constants/theme';
import type { IconName } from '@/types/icon';

interface IntegrationCardProps extends PropsWithChildren {
  title: string;
  description: string;
  icon: IconName;
  badge?: BadgeProps;
}

export function IntegrationCard({
  title,
  description,
  icon,
  badge,
  children,
}: IntegrationCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBox icon={icon} />
        <View style={styles.title}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
      </View>
      <AppText color="textSecondary">{description}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
