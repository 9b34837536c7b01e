import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { STAGE_APPEARANCE, STAGES } from '@/constants/stages';
import { useMembership } from '@/context/MembershipContext';
import { useUnarchiveLead } from '@/hooks/useLeadMutations';
import { useChangeStage } from '@/hooks/useSendQueue';
import type { Lead } from '@/types/api';
import { formatFullDate } from '@/utils/dateFormats';
import { getLeadStatus } from '@/utils/leadStatus';
import { joinDetails } from '@/utils/text';

const STAGE_OPTIONS = STAGES.map((value) => ({ value, label: STAGE_APPEARANCE[value].label }));

/** The stage selector. An archived lead is in no stage, so it offers Unarchive instead. */
export function LeadStageControl({ lead }: { lead: Lead }) {
  const { member, business } = useMembership();
  const changeStage = useChangeStage();
  const { mutate: unarchiveLead } = useUnarchiveLead();

  if (lead.archivedAt) {
    const action = { label: 'Unarchive', onPress: () => unarchiveLead(lead.id) };
    const archiveDate = formatFullDate(lead.archivedAt, business.timezone);
    return (
      <Banner
        icon="archive-outline"
        message={joinDetails(getLeadStatus(lead).label, archiveDate)}
        action={member.isReadOnly ? undefined : action}
      />
    );
  }
  return (
    <SegmentedControl
      label="Stage"
      options={STAGE_OPTIONS}
      value={lead.stage}
      isDisabled={member.isReadOnly}
      onChange={(stage) => changeStage(lead, stage)}
    />
  );
}
