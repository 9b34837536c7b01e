import { StyleSheet, View } from 'react-native';

import { CopyableLink, type CopyableLinkProps } from '@/components/share/CopyableLink';
import { QrCodeCard } from '@/components/share/QrCodeCard';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useShareQrCode } from '@/hooks/useQuoteForm';

interface ShareableLinkProps extends CopyableLinkProps {
  qrCodeFilename: string;
}

/** A link with its QR code, and the buttons that copy, share and save them. */
export function ShareableLink({ label, url, qrCodeFilename }: ShareableLinkProps) {
  const { sharing } = useServices();
  const isCompactHeight = useIsCompactHeight();
  const shareQrCode = useShareQrCode(url, qrCodeFilename);
  return (
    <>
      {!isCompactHeight && <QrCodeCard url={url} />}
      <CopyableLink label={label} url={url} />
      <View style={styles.actions}>
        <Button
          icon="share-outline"
          label="Share link"
          onPress={() => sharing.shareText(url)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label="Save QR"
          isLoading={shareQrCode.isPending}
          onPress={() => shareQrCode.mutate()}
          style={styles.action}
        />
      </View>
      {isCompactHeight && <QrCodeCard url={url} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, flexBasis: 130, paddingHorizontal: spacing.sm },
});
