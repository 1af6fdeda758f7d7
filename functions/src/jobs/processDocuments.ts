import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { StoredDocument } from '@/domain/collection';
import { mapByKey } from '../database/mapByKey';
import { iteratePages } from '../database/paging';
import type { Dependencies } from '../dependencies';

export interface JobResult {
  processedCount: number;
  failedCount: number;
}

interface DocumentJob<Document> {
  /** Names the job in error logs. */
  name: string;
  /** Matches only unprocessed documents, so that a second run resumes the first. */
  query: Query<Document>;
  processDocument: (document: Document) => Promise<unknown>;
}

/** Processes every result of a query. A failing document is logged and does not stop the others. */
export async function processDocuments<Document extends StoredDocument>(
  { logger }: Dependencies,
  { name, query, processDocument }: DocumentJob<Document>,
): Promise<JobResult> {
  const result: JobResult = { processedCount: 0, failedCount: 0 };

  async function processAndCount(snapshot: QueryDocumentSnapshot<Document>): Promise<void> {
    try {
      // `data` parses the document, so a malformed one fails here and not for its whole page.
      await processDocument(snapshot.data());
      result.processedCount += 1;
    } catch (error) {
      logger.error(`${name} failed for document ${snapshot.id}`, error);
      result.failedCount += 1;
    }
  }

  for await (const page of iteratePages(query)) {
    await mapByKey(page, (snapshot) => snapshot.get('memberId') ?? snapshot.id, processAndCount);
  }
  return result;
}
