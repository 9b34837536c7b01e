import { BusinessMenu } from '@/components/account/BusinessMenu';
import { IntegrationsRow } from '@/components/account/IntegrationsRow';
import { ProfileCard } from '@/components/account/ProfileCard';
import { WorkingHoursRow } from '@/components/hours/WorkingHoursRow';
import { InactiveLeadsMenu } from '@/components/lead/InactiveLeadsMenu';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMembership } from '@/context/MembershipContext';
import type { TabScreenProps } from '@/navigation/types';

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
          <WorkingHoursRow member={member} />
          <ListRow
            icon="flash-outline"
            title="Saved replies"
            subtitle="Messages you send again and again"
            onPress={() => navigation.navigate('MessageTemplates')}
          />
          {!isOwner && <IntegrationsRow />}
          <ListRow
            icon="settings-outline"
            title="Settings"
            subtitle={isOwner ? 'Plan, business details, account' : 'Name, email, password'}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>

        <InactiveLeadsMenu />
      </ScrollContent>
    </Screen>
  );
}
