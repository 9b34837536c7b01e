import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ShareableLink } from '@/components/share/ShareableLink';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { buildCampaignUrl, formatCampaignSlug } from '@/utils/campaignLinks';

// Limits the QR code's density, so that a printed copy stays scannable.
const MAX_NAME_LENGTH = 40;
const SOURCE_OPTIONS = [
  { value: 'google', label: 'Google' },
  { value: 'facebook', label: 'Facebook' },
  { value: 'instagram', label: 'Instagram' },
  { value: 'tiktok', label: 'TikTok' },
  { value: 'nextdoor', label: 'Nextdoor' },
  { value: 'email', label: 'Email' },
  { value: 'flyer', label: 'Flyer or sign' },
  { value: 'other', label: 'Somewhere else' },
];

export function CampaignLinkBuilder({ bookingPageUrl }: { bookingPageUrl: string }) {
  const [source, setSource] = useState('google');
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLinkShown, setIsLinkShown] = useState(false);
  const campaignSlug = formatCampaignSlug(name);

  function showLink() {
    setHasSubmitted(true);
    setIsLinkShown(campaignSlug !== '');
  }

  return (
    <Card style={styles.card}>
      <AppText color="textSecondary">
        Give each ad or flyer its own link, and see which one brings in the jobs.
      </AppText>
      <ChoiceField
        label="Where it runs"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
      <TextField
        label="Campaign name"
        placeholder="Winter offer"
        value={name}
        onChangeText={setName}
        error={hasSubmitted && !campaignSlug ? 'Give the campaign a name.' : undefined}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={showLink}
      />
      <Button icon="qr-code-outline" label="Create link" onPress={showLink} />
      {isLinkShown && (
        <Sheet title={name} onClose={() => setIsLinkShown(false)}>
          <ShareableLink
            label="Campaign link"
            url={buildCampaignUrl(bookingPageUrl, source, campaignSlug)}
            qrCodeFilename={`${source}-${campaignSlug}-qr.png`}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
