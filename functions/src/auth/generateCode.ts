import { randomInt } from 'node:crypto';

/** Returns `length` uniformly distributed characters of `alphabet` from a cryptographic source. */
export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
