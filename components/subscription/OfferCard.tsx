import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

interface OfferCardProps {
  title: string;
  message: string;
}

export function OfferCard({ title, message }: OfferCardProps) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <AppText variant="heading" color="primary">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
