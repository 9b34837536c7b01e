import { TIME_ZONES } from '@/test/factories/account';
import { findSupportedKey, findTimeZone, searchTimeZones } from '@/utils/timeZones';

function searchCities(searchText: string) {
  return searchTimeZones(TIME_ZONES, searchText, 'Asia/Kolkata').map(({ city }) => city);
}

test('finds a time zone by its legacy key', () => {
  expect(findTimeZone(TIME_ZONES, 'Asia/Calcutta')?.key).toBe('Asia/Kolkata');
});

test('falls back to an alias when the device lacks the key', () => {
  const timeZone = { ...TIME_ZONES[0], key: 'Asia/Renamed' };

  expect(findSupportedKey(timeZone)).toBe('Asia/Calcutta');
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
