import { useState } from 'react';

import { BusyTimesOfferSheet } from '@/components/integrations/BusyTimesOfferSheet';
import { GoogleCalendarCard } from '@/components/integrations/GoogleCalendarCard';
import { TagManagerCard } from '@/components/integrations/TagManagerCard';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useCalendarAuthorization } from '@/hooks/useCalendarAuthorization';
import { useCalendarConnection } from '@/hooks/useCalendarConnection';
import type { RootScreenProps } from '@/navigation/types';
import type { CalendarConnection } from '@/types/api';
import { playSuccessHaptic } from '@/utils/feedback';

export function IntegrationsScreen({ route }: RootScreenProps<'Integrations'>) {
  const { isOwner } = useMembership();
  const connectionQuery = useCalendarConnection();
  const [isOfferingBusyTimes, setIsOfferingBusyTimes] = useState(false);

  function handleConnected(connection: CalendarConnection) {
    playSuccessHaptic();
    setIsOfferingBusyTimes(!connection.shouldBlockBusyTimes);
  }

  const authorization = useCalendarAuthorization(route.params, handleConnected);

  return (
    <Screen header={<StackHeader title="Integrations" />}>
      <QueryContent query={connectionQuery}>
        {(connection) => (
          <ScrollContent onRefresh={connectionQuery.refetch}>
            <ReadOnlyBanner />
            <GoogleCalendarCard
              connection={connection}
              isConnecting={authorization.isAuthorizing}
              onConnect={authorization.startAuthorization}
            />
            {isOwner && <TagManagerCard />}
          </ScrollContent>
        )}
      </QueryContent>
      {isOfferingBusyTimes && <BusyTimesOfferSheet onClose={() => setIsOfferingBusyTimes(false)} />}
    </Screen>
  );
}
