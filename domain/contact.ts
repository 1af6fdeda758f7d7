import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod/v3';

const MAX_CONTACT_LENGTH = 254;
const PHONE_AUTH_DOMAIN = 'phone.sunup.invalid';

// An address in the reserved domain would claim the Auth user of a phone member.
const emailSchema = z
  .string()
  .email()
  .refine((email) => !email.endsWith(`@${PHONE_AUTH_DOMAIN}`));

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/** Returns `text` as an E.164 phone number or a lower-case email address, or null if it is neither. */
export function normalizeContact(text: string): string | null {
  const contact = text.trim();
  if (contact.length > MAX_CONTACT_LENGTH) return null;
  if (isEmailContact(contact)) return emailSchema.safeParse(contact.toLowerCase()).data ?? null;

  const phoneNumber = parsePhoneNumberFromString(contact, { defaultCountry: 'CA', extract: false });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

/** Accepts a contact in any spelling and outputs its normalized form. */
export const contactSchema = z.string().transform((text, context) => {
  const contact = normalizeContact(text);
  if (contact === null) {
    context.addIssue({ code: 'custom', message: 'Expected a phone number or an email address' });
    return z.NEVER;
  }
  return contact;
});

/** Like `contactSchema`, but refuses a phone number. */
export const emailContactSchema = contactSchema.pipe(
  z.string().refine(isEmailContact, 'Expected an email address'),
);

/** Returns the Firebase Auth email of a normalized contact. */
export function getAuthEmail(contact: string): string {
  return isEmailContact(contact) ? contact : `${contact.replace('+', '')}@${PHONE_AUTH_DOMAIN}`;
}

/** Formats a normalized contact for display: "(514) 555-0142", or the email address unchanged. */
export function formatContact(contact: string): string {
  const phoneNumber = isEmailContact(contact) ? undefined : parsePhoneNumberFromString(contact);
  if (!phoneNumber) return contact;
  return phoneNumber.countryCallingCode === '1'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
