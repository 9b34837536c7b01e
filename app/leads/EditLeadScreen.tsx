import { LeadForm, type LeadFormValues } from '@/components/lead/LeadForm';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUpdateLead } from '@/hooks/useLeadMutations';
import { useLead } from '@/hooks/useLeadQueries';
import type { RootScreenProps } from '@/navigation/types';

export function EditLeadScreen({ navigation, route }: RootScreenProps<'EditLead'>) {
  const leadQuery = useLead(route.params.leadId);
  const update = useUpdateLead(route.params.leadId);

  async function saveLead(values: LeadFormValues) {
    await update.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title="Edit lead" />}>
      <QueryContent query={leadQuery}>
        {(lead) => (
          <LeadForm key={lead.id} lead={lead} submitLabel="Save changes" onSubmit={saveLead} />
        )}
      </QueryContent>
    </Screen>
  );
}
