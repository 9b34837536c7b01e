import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useContactActions } from '@/components/lead/useContactActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { Lead } from '@/types/api';
import { getFirstName } from '@/utils/text';

/** Replaces the composer for a lead that has no email address. */
export function PhoneOnlyActions({ lead }: { lead: Lead }) {
  const navigation = useNavigation();
  const { callLead, textLead, contactedPrompt } = useContactActions(lead);
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {getFirstName(lead.name)} left a phone number, but no email address.
      </AppText>
      <View style={styles.row}>
        <Button icon="call" label="Call" onPress={callLead} style={styles.button} />
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label="Text"
          onPress={textLead}
          style={styles.button}
        />
      </View>
      <Button
        variant="text"
        label="Add email"
        onPress={() => navigation.navigate('EditLead', { leadId: lead.id })}
      />
      {contactedPrompt}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
