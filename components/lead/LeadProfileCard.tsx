import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LeadActionButton } from '@/components/lead/LeadActionButton';
import { useContactActions } from '@/components/lead/useContactActions';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Lead } from '@/types/api';
import { getLeadStatus } from '@/utils/leadStatus';

// A longer name is set in a smaller font.
const MAX_SHORT_NAME_LENGTH = 32;

interface LeadProfileCardProps {
  lead: Lead;
  /** undefined disables Remind. */
  onRemind: (() => void) | undefined;
}

export function LeadProfileCard({ lead, onRemind }: LeadProfileCardProps) {
  const navigation = useNavigation();
  const { callLead, textLead, contactedPrompt } = useContactActions(lead);
  const openConversation = () => navigation.navigate('Conversation', { leadId: lead.id });
  const hasPhone = lead.phone !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={lead.name} tone={getLeadStatus(lead).tone} size="large" />
        <View style={styles.contacts}>
          <AppText
            variant={lead.name.length > MAX_SHORT_NAME_LENGTH ? 'bodyStrong' : 'subtitle'}
            role="heading"
            selectable
          >
            {lead.name}
          </AppText>
          {lead.email !== null && (
            <AppText
              role="link"
              variant="caption"
              color="textMuted"
              selectable
              onPress={openConversation}
            >
              {lead.email}
            </AppText>
          )}
          {hasPhone && (
            <AppText role="link" variant="caption" color="textMuted" selectable onPress={callLead}>
              {lead.phone}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <LeadActionButton icon="chatbubble" label="Message" onPress={openConversation} />
        <LeadActionButton icon="call" label="Call" onPress={hasPhone ? callLead : undefined} />
        <LeadActionButton
          icon="phone-portrait"
          label="Text"
          onPress={hasPhone ? textLead : undefined}
        />
        <LeadActionButton icon="alarm" label="Remind" onPress={onRemind} />
      </View>
      {contactedPrompt}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  contacts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
