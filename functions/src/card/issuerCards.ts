import { z } from 'zod/v3';
import { buildDocumentId, defineCollection } from '@/domain/collection';

/** Maps an `issuerCardRef` to its card. An entry never changes, so it can be read outside a transaction. */
export const issuerCards = defineCollection(
  'issuerCards',
  z.object({ id: z.string(), cardId: z.string(), memberId: z.string() }),
);

export function getIssuerCardId(issuerCardRef: string): string {
  return buildDocumentId('card', issuerCardRef);
}
