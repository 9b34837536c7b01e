import { BusinessMenu } from '@/components/account/BusinessMenu';
import { IntegrationsRow } from '@/components/account/IntegrationsRow';
import { ProfileCard } from '@/components/account/ProfileCard';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMembership } from '@/context/MembershipContext';
import type { TabScreenProps } from '@/navigation/types';
import { formatWeeklyHours } from '@/utils/weeklyHours';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { business, member, isOwner } = useMembership();

  return (
    <Screen header={<TabHeader overline={business.name} title="More" />}>
      <ScrollContent>
        <ProfileCard />
        <ReadOnlyBanner />
        {isOwner && <BusinessMenu />}

        <SectionHeading title="You" />
        <RowGroup>
          <ListRow
            icon="time-outline"
            title="Working hours"
            subtitle={formatWeeklyHours(member.hours)}
            onPress={() => navigation.navigate('WorkingHours', { memberId: member.id })}
          />
          {!isOwner && <IntegrationsRow />}
          <ListRow
            icon="settings-outline"
            title="Settings"
            subtitle={isOwner ? 'Plan, business details, account' : 'Name, email, password'}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>

        <SectionHeading title="Leads" />
        <RowGroup>
          <ListRow
            icon="chatbox-ellipses-outline"
            title="Saved replies"
            subtitle="Messages you send again and again"
            onPress={() => navigation.navigate('MessageTemplates')}
          />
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
      </ScrollContent>
    </Screen>
  );
}
