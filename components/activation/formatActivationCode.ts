import { normalizeEnteredCode } from '@/domain/auth/enteredCode';
import { ACTIVATION_CODE_LENGTH } from '@/domain/card/activationCode';

/** Formats a complete or partial code as "7F3A 09BC 41DE 5A60", dropping any further characters. */
export function formatActivationCode(text: string): string {
  const code = normalizeEnteredCode(text).slice(0, ACTIVATION_CODE_LENGTH);
  return code.match(/.{1,4}/g)?.join(' ') ?? '';
}
