import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAttachmentImageSource } from '@/hooks/useAttachments';
import type { Attachment } from '@/types/api';

interface AttachmentImageProps {
  photo: Attachment;
  contentFit: ImageContentFit;
}

/** Fills its parent. An icon shows until the photo has loaded and covers it. */
export function AttachmentImage({ photo, contentFit }: AttachmentImageProps) {
  const source = useAttachmentImageSource(photo.id);
  return (
    <View style={styles.frame}>
      <Icon name="image-outline" size={28} color="textMuted" />
      <Image
        source={source}
        accessibilityLabel={photo.filename}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
