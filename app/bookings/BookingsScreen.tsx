import { useState } from 'react';

import { BookingList } from '@/components/booking/BookingList';
import { DayTimeline } from '@/components/booking/DayTimeline';
import { EmptyDay } from '@/components/booking/EmptyDay';
import { MemberFilterButton } from '@/components/booking/MemberFilterButton';
import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { WeekCalendar } from '@/components/booking/WeekCalendar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMembership } from '@/context/MembershipContext';
import { useWeekBookings } from '@/hooks/useBookings';
import { useActiveMembers } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import type { ChoiceOption } from '@/types/choice';
import { filterByDate } from '@/utils/calendarDates';
import { formatLocalDate } from '@/utils/dateFormats';
import { getFirstName, joinDetails } from '@/utils/text';

type ViewMode = 'day' | 'list';

const VIEW_OPTIONS: ChoiceOption<ViewMode>[] = [
  { value: 'day', label: 'Day' },
  { value: 'list', label: 'List' },
];

export function BookingsScreen() {
  const { business } = useMembership();
  const today = useToday();
  const [viewMode, setViewMode] = useState<ViewMode>('day');
  const [selectedDate, setSelectedDate] = useState<string>();
  const [memberId, setMemberId] = useState<string>();
  const member = useActiveMembers().find(({ id }) => id === memberId);

  const date = selectedDate ?? today;
  const { query, bookings } = useWeekBookings(date);
  const weekBookings =
    bookings?.filter((booking) => !member || booking.memberId === member.id) ?? [];
  const dayBookings = filterByDate(weekBookings, date, business.timezone);

  const header = (
    <TabHeader
      title="Bookings"
      overline={joinDetails(
        member && getFirstName(member.name),
        viewMode === 'day' ? formatLocalDate(date, 'EEEE, MMMM d') : business.name,
      )}
      actions={<MemberFilterButton memberId={member?.id} onChange={setMemberId} />}
    >
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={viewMode}
        onChange={setViewMode}
      />
      {viewMode === 'day' && (
        <WeekCalendar
          date={date}
          markedRanges={weekBookings}
          markName="booking"
          onChange={setSelectedDate}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {viewMode === 'list' ? (
        <BookingList memberId={member?.id} />
      ) : (
        <ScrollContent key={date} onRefresh={query.refetch}>
          <TimeZoneNote />
          {!bookings && <QueryFallback query={query} />}
          {bookings && dayBookings.length === 0 && (
            <EmptyDay date={date} memberId={member?.id} onSelectDate={setSelectedDate} />
          )}
          {dayBookings.length > 0 && <DayTimeline date={date} bookings={dayBookings} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
