import { DEFAULT_WEEKLY_HOURS, formatWeeklyHours } from '@/utils/weeklyHours';

test.each([
  { hours: DEFAULT_WEEKLY_HOURS, expected: 'Mon–Fri, 9:00 AM–5:00 PM' },
  { hours: { ...DEFAULT_WEEKLY_HOURS, tue: [] }, expected: 'Mon, Wed–Fri, 9:00 AM–5:00 PM' },
  {
    hours: { ...DEFAULT_WEEKLY_HOURS, sat: [['09:00', '12:00']] },
    expected: 'Mon–Sat · hours vary',
  },
  { hours: { sun: [['22:00', '24:00']] }, expected: 'Sun, 10:00 PM–12:00 AM' },
  { hours: {}, expected: 'Closed every day' },
])('summarizes hours as "$expected"', ({ hours, expected }) => {
  expect(formatWeeklyHours(hours)).toBe(expected);
});
