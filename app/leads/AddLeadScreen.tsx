import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { LeadForm, type LeadFormValues } from '@/components/lead/LeadForm';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCreateLead } from '@/hooks/useLeadMutations';
import type { RootScreenProps } from '@/navigation/types';

export function AddLeadScreen({ navigation }: RootScreenProps<'AddLead'>) {
  const creation = useCreateLead();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [id] = useState(randomUUID);

  async function addLead(values: LeadFormValues) {
    const lead = await creation.mutateAsync({ ...values, id });
    navigation.replace('LeadDetail', { leadId: lead.id });
  }

  return (
    <Screen header={<StackHeader title="New lead" />}>
      <LeadForm submitLabel="Save lead" onSubmit={addLead} />
    </Screen>
  );
}
