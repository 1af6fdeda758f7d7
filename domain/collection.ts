import { z } from 'zod/v3';

export interface StoredDocument {
  id: string;
}

/** A Firestore collection and the schema with which the app and the server parse its documents. */
export interface Collection<Document extends StoredDocument> {
  name: string;
  schema: z.ZodType<Document, z.ZodTypeDef, unknown>;
}

export function defineCollection<Document extends StoredDocument>(
  name: string,
  schema: z.ZodType<Document, z.ZodTypeDef, unknown>,
): Collection<Document> {
  return { name, schema };
}

/** Converts a Firestore Timestamp of the client SDK or the Admin SDK to a Date. */
export const timestampSchema = z
  .custom<{ toDate(): Date }>(
    (value) => typeof value?.toDate === 'function',
    'Expected a Timestamp',
  )
  .transform((timestamp) => timestamp.toDate());

/** Builds a deterministic document ID from arbitrary strings. Distinct `parts` give distinct IDs. */
export function buildDocumentId(...parts: string[]): string {
  return parts.map(encodeURIComponent).join(':');
}
