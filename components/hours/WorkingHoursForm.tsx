import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { WeeklyHoursEditor } from '@/components/hours/WeeklyHoursEditor';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { AppText } from '@/components/ui/AppText';
import { FormContent } from '@/components/ui/FormContent';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useMembership } from '@/context/MembershipContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateMember } from '@/hooks/useMembers';
import { useTimeOff } from '@/hooks/useTimeOff';
import type { Member } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';
import { getFirstName } from '@/utils/text';
import { formatTimeOff } from '@/utils/timeOff';

export function WorkingHoursForm({ member }: { member: Member }) {
  const navigation = useNavigation();
  const { member: currentMember, business } = useMembership();
  const memberUpdate = useUpdateMember(member.id);
  const nextTimeOff = useTimeOff(member.id).data?.[0];
  const form = useForm({ defaultValues: { hours: member.hours } });
  const submitForm = useFormSubmit(form, async (values) => {
    await memberUpdate.mutateAsync(values);
    showSuccessToast('Hours saved');
    navigation.goBack();
  });

  const content = (
    <>
      <ReadOnlyBanner />
      <AppText variant="caption" color="textMuted">
        {member.id === currentMember.id ? 'You' : getFirstName(member.name)} can be booked in these
        hours, {business.timezoneName}.
      </AppText>
      <WeeklyHoursEditor
        control={form.control}
        name="hours"
        isDisabled={currentMember.isReadOnly}
      />
      <RowGroup>
        <ListRow
          icon="airplane-outline"
          title="Time off"
          subtitle={
            nextTimeOff ? formatTimeOff(nextTimeOff, business.timezone) : 'Vacations and days away'
          }
          onPress={() => navigation.navigate('TimeOff', { memberId: member.id })}
        />
      </RowGroup>
    </>
  );

  if (currentMember.isReadOnly) return <ScrollContent>{content}</ScrollContent>;
  return (
    <FormContent control={form.control} submitLabel="Save hours" onSubmit={submitForm}>
      {content}
    </FormContent>
  );
}
