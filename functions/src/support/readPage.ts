import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import type { PageCursor, PageRequest } from '@/domain/support/api';

interface TimeOrder<Document> {
  timeField: keyof Document & string;
  direction: OrderByDirection;
}

export interface Page<Document> {
  documents: Document[];
  nextCursor: PageCursor | null;
}

/** Reads one page of `query` in order of a time field. The document ID orders equal times. */
export async function readPage<Document>(
  query: Query<Document>,
  { timeField, direction }: TimeOrder<Document>,
  { pageSize, cursor }: PageRequest,
): Promise<Page<Document>> {
  const ordered = query.orderBy(timeField, direction).orderBy(FieldPath.documentId(), direction);
  const remaining = cursor ? ordered.startAfter(new Date(cursor.timeMs), cursor.id) : ordered;
  // One more document than the page holds shows whether another page exists.
  const { docs } = await remaining.limit(pageSize + 1).get();

  const cursorSnapshot = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  return {
    documents: docs.slice(0, pageSize).map((snapshot) => snapshot.data()),
    nextCursor: cursorSnapshot
      ? { timeMs: cursorSnapshot.get(timeField).toMillis(), id: cursorSnapshot.id }
      : null,
  };
}
