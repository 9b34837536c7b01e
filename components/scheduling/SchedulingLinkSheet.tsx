import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMembership } from '@/context/MembershipContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMemberOptions } from '@/hooks/useMembers';
import { useCreateSchedulingLink } from '@/hooks/useSchedulingLinks';
import type { CreateSchedulingLinkRequest, Lead } from '@/types/api';
import { buildDurationOptions } from '@/utils/bookingDurations';
import { getFirstName } from '@/utils/text';

interface SchedulingLinkSheetProps {
  lead: Lead;
  onLinkCreated: (url: string) => void;
  onClose: () => void;
}

export function SchedulingLinkSheet({ lead, onLinkCreated, onClose }: SchedulingLinkSheetProps) {
  const { slotMinutes } = useMembership().business;
  const memberOptions = useMemberOptions();
  const createLink = useCreateSchedulingLink(lead.id);
  const form = useForm<CreateSchedulingLinkRequest>({
    defaultValues: { memberId: lead.assigneeId, durationMinutes: slotMinutes },
  });
  const submitForm = useFormSubmit(form, async (request) => {
    const { url } = await createLink.mutateAsync(request);
    onLinkCreated(url);
    onClose();
  });

  return (
    <Sheet
      title={`Let ${getFirstName(lead.name)} pick a time`}
      onClose={onClose}
      footer={
        <SubmitButton control={form.control} label="Add link to message" onPress={submitForm} />
      }
    >
      <AppText color="textSecondary">
        The link shows free times and books the one they choose. It works for two weeks.
      </AppText>
      {memberOptions.length > 1 && (
        <FormChoiceField
          control={form.control}
          name="memberId"
          label="With"
          icon="person-outline"
          options={memberOptions}
        />
      )}
      <FormChoiceField
        control={form.control}
        name="durationMinutes"
        label="Length"
        icon="hourglass-outline"
        options={buildDurationOptions(slotMinutes)}
      />
    </Sheet>
  );
}
