import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { VerificationBanner } from '@/components/account/VerificationBanner';
import { AddLeadButton } from '@/components/lead/AddLeadButton';
import { LeadCard } from '@/components/lead/LeadCard';
import { PipelineEmptyState } from '@/components/lead/PipelineEmptyState';
import { StageTiles } from '@/components/lead/StageTiles';
import { NotificationBanner } from '@/components/notification/NotificationBanner';
import { FailedMessagesBanner } from '@/components/offline/FailedMessagesBanner';
import { DueRemindersBanner } from '@/components/reminder/DueRemindersBanner';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabHeader } from '@/components/ui/TabHeader';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { sizes } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useBookingList } from '@/hooks/useBookings';
import { useLeadCounts, useLeads } from '@/hooks/useLeadQueries';
import type { TabScreenProps } from '@/navigation/types';
import type { Stage } from '@/types/api';

export function PipelineScreen({ navigation }: TabScreenProps<'Pipeline'>) {
  const queryClient = useQueryClient();
  const { business } = useMembership();
  const [stage, setStage] = useState<Stage>('new');
  const leadsQuery = useLeads({ stage });
  const counts = useLeadCounts().data;
  const upcomingBookings = useBookingList({ period: 'upcoming' }).data;

  const headerActions = (
    <>
      <IconButton
        icon="search-outline"
        label="Search leads"
        onPress={() => navigation.navigate('LeadSearch')}
      />
      <IconButton
        icon="alarm-outline"
        label="Reminders"
        onPress={() => navigation.navigate('Reminders')}
      />
    </>
  );
  const listHeader = (
    <>
      <ReadOnlyBanner />
      <FailedMessagesBanner />
      <VerificationBanner />
      <NotificationBanner />
      <StageTiles counts={counts} value={stage} onChange={setStage} />
      <DueRemindersBanner />
      {Boolean(leadsQuery.data?.length) && (
        <SectionHeading title={`${STAGE_APPEARANCE[stage].label} leads`} count={counts?.[stage]} />
      )}
    </>
  );

  return (
    <Screen
      header={<TabHeader overline={business.name} title="Pipeline" actions={headerActions} />}
    >
      <PagedList
        query={leadsQuery}
        header={listHeader}
        renderItem={(lead) => (
          <LeadCard
            lead={lead}
            nextBooking={upcomingBookings?.find(({ leadId }) => leadId === lead.id)}
          />
        )}
        emptyState={<PipelineEmptyState stage={stage} counts={counts} onSelectStage={setStage} />}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
        bottomClearance={sizes.control}
      />
      <AddLeadButton />
    </Screen>
  );
}
