import { VERIFICATION_CODE_LENGTH } from '@/domain/auth/verificationCode';

/**
 * Returns the digits to show after the input changes from `previousCode` to `text`. Digits that do
 * not fit start a new code, so a paste, an autofill or a retyped code replaces a wrong one.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflowing = digits.length > VERIFICATION_CODE_LENGTH && text.startsWith(previousCode);
  return digits.slice(isOverflowing ? previousCode.length : 0).slice(0, VERIFICATION_CODE_LENGTH);
}
