import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Answer, Lead } from '@/types/api';
import { formatAnswerValue } from '@/utils/answers';
import { formatDayAndTime } from '@/utils/dateFormats';
import { openMaps } from '@/utils/externalApps';
import { formatLeadSource } from '@/utils/leadSource';

export function LeadRequest({ lead }: { lead: Lead }) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const { address } = lead;
  const jobAnswers = lead.answers.filter(({ value }) => value !== address);

  return (
    <>
      <SectionHeading title="Request" />
      <RowGroup>
        {jobAnswers.map((answer, index) => (
          <RequestRow key={index} label={answer.label} value={formatAnswerValue(answer)} />
        ))}
        {address !== null && (
          <RequestRow label="Address" value={address}>
            <IconButton
              variant="tinted"
              icon="navigate"
              label="Open in maps"
              onPress={() => openMaps(address)}
            />
          </RequestRow>
        )}
        <RequestRow label="Source" value={formatLeadSource(lead)} />
        <RequestRow label="Received" value={formatDayAndTime(lead.createdAt, now, timeZone)} />
      </RowGroup>
    </>
  );
}

function RequestRow({ label, value, children }: PropsWithChildren<Omit<Answer, 'type'>>) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
