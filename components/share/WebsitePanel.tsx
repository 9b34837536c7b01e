import { StyleSheet, View } from 'react-native';

import { EmbedIllustration } from '@/components/share/EmbedIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { copyText } from '@/utils/clipboard';

export function WebsitePanel({ embedSnippet }: { embedSnippet: string }) {
  const { sharing } = useServices();
  const isCompactHeight = useIsCompactHeight();
  return (
    <>
      <HeroCard style={styles.hero}>
        {!isCompactHeight && (
          <View style={styles.illustration}>
            <EmbedIllustration />
          </View>
        )}
        <AppText variant="displaySmall" color="onHero" align="center">
          On your website
        </AppText>
        <AppText variant="caption" color="onHeroMuted" align="center">
          In your site builder, add an "Embed" or "Custom HTML" block and paste in this code.
        </AppText>
      </HeroCard>
      <Card style={styles.snippet}>
        <AppText variant="label" color="textMuted">
          Embed code
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={isCompactHeight ? 2 : 3}>
          {embedSnippet}
        </AppText>
      </Card>
      <Button
        icon="copy-outline"
        label="Copy code"
        onPress={() => copyText(embedSnippet, 'Code copied')}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label="Send to your web designer"
        onPress={() => sharing.shareText(embedSnippet)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  illustration: { marginBottom: spacing.md },
  snippet: { gap: spacing.xs },
});
