import { formatContact, isEmailContact } from '@/domain/contact';

// A digit that has at least four digits after it.
const LEADING_DIGIT_PATTERN = /\d(?=(?:\D*\d){4})/g;

/** Returns enough of a normalized contact for its owner to recognize: "(•••) •••-0142", "m•••@example.com". */
export function maskContact(contact: string): string {
  return isEmailContact(contact)
    ? contact.replace(/^(.).*@/, '$1•••@')
    : formatContact(contact).replace(LEADING_DIGIT_PATTERN, '•');
}
