import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useContactActions } from '@/components/lead/useContactActions';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import type { Lead } from '@/types/api';

export function ConversationHeader({ lead }: { lead: Lead }) {
  const navigation = useNavigation();
  const { member } = useMembership();
  const { callLead, contactedPrompt } = useContactActions(lead);

  return (
    <HeaderFrame>
      <View style={styles.row}>
        <BackButton />
        <AppPressable
          accessibilityHint="Opens the lead"
          onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id }, { pop: true })}
          style={styles.customer}
        >
          <AppText variant="heading" numberOfLines={1}>
            {lead.name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {lead.email ?? lead.phone}
          </AppText>
        </AppPressable>
        {lead.phone !== null && (
          <IconButton icon="call-outline" label={`Call ${lead.name}`} onPress={callLead} />
        )}
        {!member.isReadOnly && (
          <IconButton
            icon="calendar-outline"
            label="Book appointment"
            onPress={() => navigation.navigate('BookAppointment', { leadId: lead.id })}
          />
        )}
      </View>
      {contactedPrompt}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  customer: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
