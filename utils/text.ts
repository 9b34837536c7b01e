export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the first letters of the first and last words, ignoring punctuation. */
export function getInitials(name: string): string {
  const [first = '?', ...rest] = name.split(' ').flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
