import { getFirstName } from '@/utils/text';

export const FIRST_NAME_PLACEHOLDER = '{first name}';

// Keyboards capitalize the placeholder, and people leave out its space.
const PLACEHOLDER_PATTERN = /\{first[ _]?name\}/gi;

export function fillTemplate(body: string, customerName: string): string {
  return body.replace(PLACEHOLDER_PATTERN, () => getFirstName(customerName));
}
