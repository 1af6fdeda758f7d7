import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Yields the results of `query` one page at a time, so memory does not grow with the result count. */
export async function* iteratePages<Document>(query: Query<Document>): AsyncGenerator<Document[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs.map((snapshot) => snapshot.data());
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Returns every result of `query`, which the caller bounds. */
export async function listDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}
