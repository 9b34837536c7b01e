import { getTimezoneOffset } from 'date-fns-tz';

import type { Timezone } from '@/types/api';

const MAX_RESULT_COUNT = 30;
/** Listed before the user searches, and ranked first among the results. */
const COMMON_KEYS = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Europe/London',
  'Australia/Sydney',
];

export function findTimeZone(timeZones: Timezone[], key: string): Timezone | undefined {
  return timeZones.find((timeZone) => timeZone.key === key || timeZone.aliases.includes(key));
}

/** Hermes uses the system's zone data, which may lack a newer key such as Europe/Kyiv. */
export function findSupportedKey({ key, aliases }: Timezone): string | undefined {
  return [key, ...aliases].find((candidate) => !Number.isNaN(getTimezoneOffset(candidate)));
}

/** Returns the zones that match every word of `searchText`, the selected and common ones first. */
export function searchTimeZones(
  timeZones: Timezone[],
  searchText: string,
  selectedKey: string,
): Timezone[] {
  const suggestions = [selectedKey, ...COMMON_KEYS].flatMap(
    (key) => findTimeZone(timeZones, key) ?? [],
  );
  const words = normalizeText(searchText).split(' ').filter(Boolean);
  const candidates = words.length === 0 ? suggestions : [...suggestions, ...timeZones];
  return [...new Set(candidates)]
    .filter((timeZone) => matchesWords(timeZone, words))
    .slice(0, MAX_RESULT_COUNT);
}

function matchesWords({ key, aliases, name, city, country }: Timezone, words: string[]): boolean {
  const text = normalizeText([key, ...aliases, name, city, country].join(' '));
  return words.every((word) => text.includes(word));
}

/** Converts `text` to lower case without diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
