import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { LeadBadges, type LeadBadgesProps } from '@/components/lead/LeadBadges';
import { LeadSummary } from '@/components/lead/LeadSummary';
import { NoReplyBanner } from '@/components/lead/NoReplyBanner';
import { useContactActions } from '@/components/lead/useContactActions';
import { AppPressable } from '@/components/ui/AppPressable';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export function LeadCard({ lead, ...badgeProps }: Omit<LeadBadgesProps, 'now'>) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { callLead, textLead, contactedPrompt } = useContactActions(lead);
  const openLead = () => navigation.navigate('LeadDetail', { leadId: lead.id });
  const openConversation = () => navigation.navigate('Conversation', { leadId: lead.id });

  return (
    <Card style={styles.card}>
      <AppPressable hitSlop={spacing.sm} onPress={openLead} style={styles.summary}>
        <LeadSummary lead={lead} now={now} />
      </AppPressable>
      <NoReplyBanner lead={lead} now={now} />
      <Divider />
      <View style={styles.footer}>
        <Pressable accessible={false} tabIndex={-1} onPress={openLead} style={styles.badges}>
          <LeadBadges {...badgeProps} lead={lead} now={now} />
        </Pressable>
        {lead.phone !== null && (
          <IconButton variant="tinted" icon="call" label={`Call ${lead.name}`} onPress={callLead} />
        )}
        <IconButton
          variant="tinted"
          icon="chatbubble"
          label={`${lead.email ? 'Message' : 'Text'} ${lead.name}`}
          onPress={lead.email ? openConversation : textLead}
        />
      </View>
      {contactedPrompt}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  summary: { paddingVertical: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
