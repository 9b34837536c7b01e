import { FilteredLeadList } from '@/components/lead/FilteredLeadList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

const EMPTY_STATE: EmptyStateProps = {
  icon: 'archive-outline',
  title: 'Nothing archived',
  message: "When a job is done or lost, archive it from the lead's menu.",
};

export function ArchivedLeadsScreen() {
  return (
    <Screen header={<StackHeader title="Archived leads" />}>
      <FilteredLeadList filters={{ archived: true }} emptyState={EMPTY_STATE} />
    </Screen>
  );
}
