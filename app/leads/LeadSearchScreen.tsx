import { useState } from 'react';

import { FilteredLeadList } from '@/components/lead/FilteredLeadList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import type { RootScreenProps } from '@/navigation/types';

const NO_MATCH_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching leads',
  message: 'Try part of a name, or the last digits of a phone number.',
};

export function LeadSearchScreen({ navigation }: RootScreenProps<'LeadSearch'>) {
  const { isOwner } = useMembership();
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
          <SectionHeading title="Not in your pipeline" />
          <RowGroup>
            <ListRow
              icon="archive-outline"
              title="Archived"
              subtitle="Done, lost and spam. Search finds these too."
              onPress={() => navigation.navigate('ArchivedLeads')}
            />
            {isOwner && (
              <ListRow
                icon="trash-outline"
                title="Recently deleted"
                subtitle="Restore a lead within 30 days."
                onPress={() => navigation.navigate('DeletedLeads')}
              />
            )}
          </RowGroup>
        </ScrollContent>
      )}
    </Screen>
  );
}
