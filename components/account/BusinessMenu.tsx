import { useNavigation } from '@react-navigation/native';

import { IntegrationsRow } from '@/components/account/IntegrationsRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/MembershipContext';
import { useMembers } from '@/hooks/useMembers';
import { useQuoteForm } from '@/hooks/useQuoteForm';
import type { Member, QuoteForm } from '@/types/api';
import { formatDurationMinutes } from '@/utils/dateFormats';
import { formatCount, joinDetails } from '@/utils/text';

/** The owner's section of the More tab. */
export function BusinessMenu() {
  const navigation = useNavigation();
  const { business } = useMembership();
  const quoteForm = useQuoteForm().data;
  const members = useMembers().data;

  return (
    <>
      <SectionHeading title="Business" />
      <RowGroup>
        <ListRow
          icon="stats-chart-outline"
          title="Insights"
          subtitle="Where your bookings come from"
          onPress={() => navigation.navigate('Insights')}
        />
        <ListRow
          icon="document-text-outline"
          title="Form editor"
          subtitle={describeQuoteForm(quoteForm)}
          onPress={() => navigation.navigate('FormEditor')}
        />
        <ListRow
          icon="people-outline"
          title="Staff"
          subtitle={describeMembers(members)}
          onPress={() => navigation.navigate('Staff')}
        />
        <IntegrationsRow />
        <ListRow
          icon="calendar-outline"
          title="Booking settings"
          subtitle={joinDetails(
            `${formatDurationMinutes(business.slotMinutes)} a job`,
            business.isSelfBookingEnabled ? 'Self-booking on' : 'Self-booking off',
          )}
          onPress={() => navigation.navigate('BookingSettings')}
        />
      </RowGroup>
    </>
  );
}

function describeQuoteForm(quoteForm: QuoteForm | undefined): string {
  if (!quoteForm) return 'The questions you ask customers';
  return `${quoteForm.fields.length} of ${quoteForm.maxFieldCount} custom fields`;
}

function describeMembers(members: Member[] | undefined): string {
  if (!members) return 'Your team and their hours';
  if (members.length === 1) return 'Just you so far';
  const invitedCount = members.filter(({ status }) => status === 'invited').length;
  const activeText = formatCount(members.length - invitedCount, 'member');
  return invitedCount > 0 ? `${activeText}, ${invitedCount} invited` : activeText;
}
