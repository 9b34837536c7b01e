import { TIME_ZONES } from '@/test/factories/account';
import { findTimeZone, searchTimeZones } from '@/utils/timeZones';

function searchCities(searchText: string) {
  return searchTimeZones(TIME_ZONES, searchText, 'Asia/Kolkata').map(({ city }) => city);
}

test('finds a time zone by its legacy key', () => {
  expect(findTimeZone(TIME_ZONES, 'Asia/Calcutta')?.key).toBe('Asia/Kolkata');
});

test('lists the selected and common zones before a search', () => {
  expect(searchCities('')).toEqual(['Kolkata', 'New York']);
});

test.each([
  [' new  YORK', 'New York'],
  ['eastern', 'New York'],
  ['brazil', 'São Paulo'],
  ['brasília', 'São Paulo'],
  ['calcutta', 'Kolkata'],
])('searching for %p finds %s', (searchText, expectedCity) => {
  expect(searchCities(searchText)).toEqual([expectedCity]);
});
