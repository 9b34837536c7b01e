import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullEmailSheet } from '@/components/message/FullEmailSheet';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import type { Lead, Message, MessageStatus } from '@/types/api';
import type { IconName } from '@/types/icon';
import { formatClockTime } from '@/utils/dateFormats';
import { getFirstName, joinDetails } from '@/utils/text';

const STATUS_APPEARANCE: Partial<Record<MessageStatus, { label: string; icon: IconName }>> = {
  pending: { label: 'Pending', icon: 'time-outline' },
  sent: { label: 'Sent', icon: 'checkmark' },
  failed: { label: 'Failed', icon: 'alert-circle' },
};

/** The line below a bubble. It names the sender only when that is not the expected person. */
export function MessageCaption({ lead, message }: { lead: Lead; message: Message }) {
  const { member, business } = useMembership();
  const [isFullEmailOpen, setIsFullEmailOpen] = useState(false);
  const { author, senderAddress, isAutomatic, sentAt } = message;
  const status = STATUS_APPEARANCE[message.status];
  const statusColor = message.status === 'failed' ? 'danger' : 'textMuted';

  return (
    <View style={styles.caption}>
      <AppText variant="caption" color="textMuted" style={styles.details}>
        {joinDetails(
          author && author.id !== member.id && getFirstName(author.name),
          senderAddress !== lead.email && senderAddress,
          isAutomatic && 'Automatic reply',
          formatClockTime(sentAt, business.timezone),
        )}
        {(status || message.hasFullText) && ' ·'}
      </AppText>
      {status && (
        <>
          <AppText variant="caption" color={statusColor}>
            {status.label}
          </AppText>
          <Icon name={status.icon} size={14} color={statusColor} />
        </>
      )}
      {message.hasFullText && (
        <AppPressable hitSlop={spacing.lg} onPress={() => setIsFullEmailOpen(true)}>
          <AppText variant="captionStrong" color="primary">
            Show full email
          </AppText>
        </AppPressable>
      )}
      {isFullEmailOpen && (
        <FullEmailSheet messageId={message.id} onClose={() => setIsFullEmailOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  details: { flexShrink: 1 },
});
