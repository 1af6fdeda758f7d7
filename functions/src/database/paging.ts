import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 200;

interface PagingOptions {
  pageSize?: number;
  /** A read-only transaction, in which every page shows the same instant. */
  transaction?: Transaction;
}

/** Yields the results of `query` one page at a time, so memory does not grow with the result count. */
export async function* iteratePages<Document>(
  query: Query<Document>,
  { pageSize = DEFAULT_PAGE_SIZE, transaction }: PagingOptions = {},
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await (transaction ? transaction.get(pageQuery) : pageQuery.get());
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Returns every result of `query`, which the caller bounds. */
export async function listDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}
