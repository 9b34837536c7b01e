import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage } from '@/components/attachment/AttachmentImage';
import { FileButton } from '@/components/attachment/FileButton';
import { PhotoViewer } from '@/components/attachment/PhotoViewer';
import { AppPressable } from '@/components/ui/AppPressable';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { Attachment } from '@/types/api';

const THUMBNAIL_SIZE = 80;

/** Thumbnails that open the photo viewer, followed by the other files. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const styles = useStyles(createStyles);
  const [openPhoto, setOpenPhoto] = useState<Attachment | null>(null);
  const photos = attachments.filter(({ isImage }) => isImage);
  const files = attachments.filter(({ isImage }) => !isImage);

  return (
    <View style={styles.list}>
      {photos.length > 0 && (
        <View style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <AppPressable
              key={photo.id}
              aria-label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() => setOpenPhoto(photo)}
              style={styles.thumbnail}
            >
              <AttachmentImage photo={photo} contentFit="cover" />
            </AppPressable>
          ))}
        </View>
      )}
      {files.map((file) => (
        <FileButton key={file.id} file={file} />
      ))}
      {openPhoto && (
        <PhotoViewer photos={photos} initialPhoto={openPhoto} onClose={() => setOpenPhoto(null)} />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: colors.controlBackground,
    },
  });
