import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentImage } from '@/components/attachment/AttachmentImage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useShareAttachment } from '@/hooks/useAttachments';
import type { Attachment } from '@/types/api';

interface PhotoViewerProps {
  photos: Attachment[];
  initialPhoto: Attachment;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialPhoto, onClose }: PhotoViewerProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [photo, setPhoto] = useState(initialPhoto);
  const sharePhoto = useShareAttachment(photo);
  const index = photos.findIndex(({ id }) => id === photo.id);

  function showAdjacentPhoto(offset: number) {
    setPhoto(photos.at((index + offset) % photos.length) ?? photo);
  }

  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.toolbar}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <AppText variant="bodyStrong" color="onHero" aria-live="polite">
            Photo {index + 1} of {photos.length}
          </AppText>
          <IconButton
            icon="share-outline"
            label="Save or share"
            isDisabled={sharePhoto.isPending}
            onPress={sharePhoto.mutate}
          />
        </View>
        {/* A Modal covers the toast that reports a failed download. */}
        {sharePhoto.error && (
          <Banner tone="danger" icon="alert-circle" message={sharePhoto.error.message} />
        )}
        <ScrollView key={photo.id} maximumZoomScale={4} contentContainerStyle={styles.photo}>
          <AttachmentImage photo={photo} contentFit="contain" />
        </ScrollView>
        {photos.length > 1 && (
          <View style={styles.toolbar}>
            <IconButton
              icon="chevron-back"
              label="Previous"
              onPress={() => showAdjacentPhoto(-1)}
            />
            <IconButton icon="chevron-forward" label="Next" onPress={() => showAdjacentPhoto(1)} />
          </View>
        )}
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.photoBackground },
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      padding: spacing.lg,
    },
    photo: { flex: 1 },
  });
