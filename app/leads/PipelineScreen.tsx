import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { AddLeadButton } from '@/components/lead/AddLeadButton';
import { LeadCard } from '@/components/lead/LeadCard';
import { PipelineBanners } from '@/components/lead/PipelineBanners';
import { PipelineEmptyState } from '@/components/lead/PipelineEmptyState';
import { StageTiles } from '@/components/lead/StageTiles';
import { DueRemindersBanner } from '@/components/reminder/DueRemindersBanner';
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
      <PipelineBanners hasLeads={Object.values(counts ?? {}).some((count) => count > 0)} />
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
