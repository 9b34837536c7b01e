import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { copyText } from '@/utils/clipboard';

export interface CopyableLinkProps {
  label: string;
  url: string;
}

export function CopyableLink({ label, url }: CopyableLinkProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText variant="captionStrong" selectable numberOfLines={2}>
          {url.replace(/^https?:\/\//, '')}
        </AppText>
      </View>
      <IconButton
        variant="tinted"
        icon="copy-outline"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => copyText(url, 'Link copied')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
