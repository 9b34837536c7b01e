import { Fragment, useState } from 'react';

import { LeadBookings } from '@/components/booking/LeadBookings';
import { AssigneeRow } from '@/components/lead/AssigneeRow';
import { BookAppointmentButton } from '@/components/lead/BookAppointmentButton';
import { LeadMenu } from '@/components/lead/LeadMenu';
import { LeadNotes } from '@/components/lead/LeadNotes';
import { LeadProfileCard } from '@/components/lead/LeadProfileCard';
import { LeadRequest } from '@/components/lead/LeadRequest';
import { LeadStageControl } from '@/components/lead/LeadStageControl';
import { NextReminderRow } from '@/components/lead/NextReminderRow';
import { RelatedLeads } from '@/components/lead/RelatedLeads';
import { RequestPhotos } from '@/components/lead/RequestPhotos';
import { ReminderSheet } from '@/components/reminder/ReminderSheet';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useLead } from '@/hooks/useLeadQueries';
import type { RootScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/api/apiError';

export function LeadDetailScreen({ navigation, route }: RootScreenProps<'LeadDetail'>) {
  const { leadId } = route.params;
  const { isReadOnly } = useMembership().member;
  const leadQuery = useLead(leadId);
  const [isReminderSheetOpen, setIsReminderSheetOpen] = useState(false);

  const isEditable = !isReadOnly && !hasErrorCode(leadQuery.error, 'not_found');
  const menu = isEditable && leadQuery.data && <LeadMenu lead={leadQuery.data} />;
  const canSetReminder = isEditable && !leadQuery.data?.archivedAt;
  const openReminderSheet = canSetReminder ? () => setIsReminderSheetOpen(true) : undefined;

  return (
    <Screen header={<StackHeader title="Lead" action={menu} />}>
      <QueryContent query={leadQuery}>
        {(lead) => (
          // A notification can change leadId. The key keeps an open sheet from editing that lead.
          <Fragment key={lead.id}>
            <ScrollContent onRefresh={leadQuery.refetch}>
              <ReadOnlyBanner />
              <LeadProfileCard lead={lead} onRemind={openReminderSheet} />
              <LeadStageControl lead={lead} />
              <RowGroup>
                <AssigneeRow lead={lead} />
                {!lead.archivedAt && (
                  <NextReminderRow reminder={lead.openReminder} onPress={openReminderSheet} />
                )}
              </RowGroup>
              <LeadBookings leadId={leadId} />
              <LeadRequest lead={lead} />
              <RequestPhotos leadId={leadId} />
              <LeadNotes lead={lead} />
              <RelatedLeads
                leadId={leadId}
                onOpenLead={(relatedId) => navigation.push('LeadDetail', { leadId: relatedId })}
              />
            </ScrollContent>
            {isEditable && (
              <ScreenFooter>
                <BookAppointmentButton leadId={leadId} />
              </ScreenFooter>
            )}
            {isReminderSheetOpen && (
              <ReminderSheet lead={lead} onClose={() => setIsReminderSheetOpen(false)} />
            )}
          </Fragment>
        )}
      </QueryContent>
    </Screen>
  );
}
