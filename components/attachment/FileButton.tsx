import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/ThemeContext';
import { useShareAttachment } from '@/hooks/useAttachments';
import type { Attachment } from '@/types/api';

export function FileButton({ file }: { file: Attachment }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const shareFile = useShareAttachment(file);
  return (
    <View style={styles.frame}>
      <ListRow
        icon="document-text-outline"
        title={file.filename}
        subtitle={formatFileSize(file.sizeBytes)}
        trailing={shareFile.isPending && <ActivityIndicator color={colors.primary} />}
        hasChevron={false}
        onPress={shareFile.isPending ? undefined : shareFile.mutate}
      />
    </View>
  );
}

function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      minWidth: 200,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
