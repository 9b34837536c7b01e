import { buildBooking } from '@/test/factories/bookings';
import { computeTimelineLayout } from '@/utils/timelineLayout';

function computeLayout(...starts: string[]) {
  const bookings = starts.map((start) => buildBooking({ start: `2027-01-12T${start}:00Z` }));
  return computeTimelineLayout(bookings, '2027-01-12', 'UTC');
}

function listColumns(...starts: string[]) {
  return computeLayout(...starts).entries.map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`,
  );
}

test('gives adjacent bookings the full width', () => {
  expect(listColumns('09:00', '10:00')).toEqual(['1 of 1', '1 of 1']);
});

test('puts simultaneous bookings side by side', () => {
  expect(listColumns('09:00', '09:30', '12:00')).toEqual(['1 of 2', '2 of 2', '1 of 1']);
});

test('reuses a column once it is free', () => {
  expect(listColumns('09:00', '09:30', '10:00')).toEqual(['1 of 2', '2 of 2', '1 of 2']);
});

test('extends to whole hours around early and late bookings', () => {
  expect(computeLayout('06:30', '20:15')).toMatchObject({ startMinute: 360, endMinute: 1320 });
});

test('clips an overnight booking at midnight', () => {
  expect(computeLayout('23:30').entries).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
});
