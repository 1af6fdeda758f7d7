import type { Query, Transaction } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 200;

interface PagingOptions {
  pageSize?: number;
  /** A read-only transaction, in which every page shows the same instant. */
  snapshot?: Transaction;
}

/** Yields the results of `query` one page at a time, so memory does not grow with the result count. */
export async function* iteratePages<Document>(
  query: Query<Document>,
  { pageSize = DEFAULT_PAGE_SIZE, snapshot }: PagingOptions = {},
): AsyncGenerator<Document[]> {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await (snapshot ? snapshot.get(pageQuery) : pageQuery.get());
    if (docs.length > 0) yield docs.map((document) => document.data());
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Returns every result of `query`, which the caller bounds. */
export async function listDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}
