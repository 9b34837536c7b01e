import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MessageComposer } from '@/components/message/MessageComposer';
import { MessageThread } from '@/components/message/MessageThread';
import { PhoneOnlyActions } from '@/components/message/PhoneOnlyActions';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { Divider } from '@/components/ui/Divider';
import { spacing, type Theme } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import { useBarBottomMargin } from '@/hooks/useContentBottomInset';
import type { Lead } from '@/types/api';

export function ConversationContent({ lead }: { lead: Lead }) {
  const styles = useStyles(createStyles);
  const { isReadOnly } = useMembership().member;
  const paddingBottom = useBarBottomMargin();
  const replyControls = lead.email ? (
    <MessageComposer lead={lead} />
  ) : (
    <PhoneOnlyActions lead={lead} />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the padding that clears the home indicator.
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={styles.content}
    >
      <MessageThread lead={lead} />
      <Divider />
      <View style={[styles.footer, { paddingBottom }]}>
        {isReadOnly ? <ReadOnlyBanner /> : replyControls}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surface,
    },
  });
