import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageTemplateSheet } from '@/components/message/MessageTemplateSheet';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useDeleteMessageTemplate } from '@/hooks/useMessageTemplates';
import type { MessageTemplate } from '@/types/api';

export function MessageTemplateCard({ template }: { template: MessageTemplate }) {
  const { isReadOnly } = useMembership().member;
  const deleteTemplate = useDeleteMessageTemplate();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {template.title}
        </AppText>
        {!isReadOnly && (
          <>
            <IconButton
              variant="tinted"
              icon="create-outline"
              label={`Edit ${template.title}`}
              onPress={() => setOpenSheet('edit')}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${template.title}`}
              onPress={() => setOpenSheet('delete')}
            />
          </>
        )}
      </View>
      <AppText color="textSecondary" numberOfLines={6}>
        {template.body}
      </AppText>
      {openSheet === 'edit' && <MessageTemplateSheet template={template} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={`Delete "${template.title}"?`}
          message="It will be removed for everyone on your team."
          confirmLabel="Delete saved reply"
          onConfirm={() => deleteTemplate.mutateAsync(template.id)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
