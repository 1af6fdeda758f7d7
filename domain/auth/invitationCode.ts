import { z } from 'zod/v3';
import { enteredCodeSchema, normalizeEnteredCode } from './enteredCode';

export const INVITATION_VALIDITY_DAYS = 14;
export const INVITATION_CODE_LENGTH = 10;

/** Omits the characters that are easily misread: 0, 1, I, L, O and U. */
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const GROUP_LENGTH = INVITATION_CODE_LENGTH / 2;
const LINK_CODE_PATTERN = /[?&]code=([\w-]+)/;

/** Accepts a complete invitation code in any spelling. */
export const invitationCodeSchema = enteredCodeSchema.pipe(
  z.string().length(INVITATION_CODE_LENGTH),
);

/** Formats a complete or partial code as "7KQ4M-2XH9P". `text` may be a whole invitation message. */
export function formatInvitationCode(text: string): string {
  const code = normalizeEnteredCode(LINK_CODE_PATTERN.exec(text)?.[1] ?? text);
  if (code.length <= GROUP_LENGTH) return code;
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH, INVITATION_CODE_LENGTH)}`;
}

export function buildInvitationLink(invitationCode: string): string {
  return `sunup://welcome?code=${invitationCode}`;
}
