import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/MembershipContext';

/** Links to the archived leads and, for the owner, the deleted ones. */
export function InactiveLeadsMenu() {
  const navigation = useNavigation();
  const { isOwner } = useMembership();

  return (
    <>
      <SectionHeading title="Not in your pipeline" />
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title="Archived leads"
          subtitle="Done, lost and spam"
          onPress={() => navigation.navigate('ArchivedLeads')}
        />
        {isOwner && (
          <ListRow
            icon="trash-outline"
            title="Recently deleted"
            subtitle="Restore a lead within 30 days"
            onPress={() => navigation.navigate('DeletedLeads')}
          />
        )}
      </RowGroup>
    </>
  );
}
