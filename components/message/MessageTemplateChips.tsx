import { ScrollView, StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useMessageTemplates } from '@/hooks/useMessageTemplates';
import { fillTemplate } from '@/utils/messageTemplates';

interface MessageTemplateChipsProps {
  customerName: string;
  onPick: (text: string) => void;
}

export function MessageTemplateChips({ customerName, onPick }: MessageTemplateChipsProps) {
  const styles = useStyles(createStyles);
  const templates = useMessageTemplates().data ?? [];

  if (templates.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {templates.map(({ id, title, body }) => (
        <AppPressable
          key={id}
          aria-label={`Start with ${title}`}
          onPress={() => onPick(fillTemplate(body, customerName))}
          style={styles.chip}
        >
          <AppText variant="captionStrong" color="primary" numberOfLines={1}>
            {title}
          </AppText>
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    chip: {
      minHeight: sizes.touchTarget,
      maxWidth: 200,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTint,
    },
  });
