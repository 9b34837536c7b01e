import { useState } from 'react';

import { FilteredLeadList } from '@/components/lead/FilteredLeadList';
import { InactiveLeadsMenu } from '@/components/lead/InactiveLeadsMenu';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';

const NO_MATCH_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching leads',
  message: 'Try part of a name, or the last digits of a phone number.',
};

export function LeadSearchScreen() {
  const [inputText, setInputText] = useState('');
  const search = useDebouncedSearch(inputText);

  const header = (
    <StackHeader title="Search leads">
      <SearchField
        autoFocus
        placeholder="Name, email, phone or address"
        value={inputText}
        onChangeText={setInputText}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      {search ? (
        <FilteredLeadList filters={{ search }} emptyState={NO_MATCH_STATE} />
      ) : (
        <ScrollContent>
          <InactiveLeadsMenu />
        </ScrollContent>
      )}
    </Screen>
  );
}
