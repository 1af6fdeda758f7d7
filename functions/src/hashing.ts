import { createHash, createHmac } from 'node:crypto';
import type { ServerSettings } from './dependencies';

/** Returns a keyed hash of `text`. An unkeyed hash of a short code can be reversed by enumeration. */
export function hashWithSecret({ hashSecret }: ServerSettings, text: string): string {
  return createHmac('sha256', hashSecret).update(text).digest('hex');
}

/** Returns the version 8 UUID of `parts`, so that a repeated external event names the same document. */
export function deriveUuid(...parts: string[]): string {
  const digest = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
