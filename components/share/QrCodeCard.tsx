import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useStyles, useTheme } from '@/context/ThemeContext';

const QR_CODE_SIZE = 180;

export function QrCodeCard({ url }: { url: string }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { business } = useMembership();
  return (
    <HeroCard style={styles.card}>
      <View accessible role="img" aria-label={`QR code for ${url}`} style={styles.quietZone}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={colors.hero}
          backgroundColor={colors.onHero}
        />
      </View>
      <AppText variant="displaySmall" color="onHero" align="center" numberOfLines={2}>
        {business.name}
      </AppText>
      <AppText variant="caption" color="onHeroMuted" align="center">
        Scan to request a quote
      </AppText>
    </HeroCard>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
    quietZone: {
      marginBottom: spacing.md,
      padding: spacing.lg + spacing.xs,
      borderRadius: radius.hero,
      backgroundColor: colors.onHero,
    },
  });
