import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the trimmed `inputText` once the user has paused typing. */
export function useDebouncedSearch(inputText: string): string {
  const [search] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  return search;
}
