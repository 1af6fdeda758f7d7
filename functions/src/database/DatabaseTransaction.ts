import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import type { Collection, StoredDocument } from '@/domain/collection';
import type { Clock } from '../gateways/clock';
import type { Database } from './Database';

type References<Documents> = { [Name in keyof Documents]: DocumentReference<Documents[Name]> };

/** The documents that a transaction reads, by name. A missing `required` document is a server fault. */
export interface Reads<Required, Optional> {
  required?: References<Required>;
  optional?: References<Optional>;
}

export type ReadResult<Required, Optional> = Required & {
  [Name in keyof Optional]: Optional[Name] | null;
};

/** A Firestore transaction with typed writes and one timestamp for everything that it commits. */
export class DatabaseTransaction {
  private readonly database: Database;
  private readonly transaction: Transaction;
  private readonly clock: Clock;
  private timestamp: Date | undefined;

  constructor(database: Database, transaction: Transaction, clock: Clock) {
    this.database = database;
    this.transaction = transaction;
    this.clock = clock;
  }

  /** Fixed at first use. The reads hold their locks by then, so a wallet's entries are in commit order. */
  get now(): Date {
    this.timestamp ??= this.clock.getCurrentTime();
    return this.timestamp;
  }

  /** Reads all the documents in one round trip. */
  async read<Required = unknown, Optional = unknown>(
    reads: Reads<Required, Optional>,
  ): Promise<ReadResult<Required, Optional>> {
    const references: Record<string, DocumentReference> = { ...reads.optional, ...reads.required };
    const snapshots = await this.transaction.getAll(...Object.values(references));

    const entries = Object.entries(references).map(([name, reference], index) => {
      const document = snapshots[index]?.data() ?? null;
      if (!document && name in (reads.required ?? {})) {
        throw new Error(`Required document ${reference.path} does not exist`);
      }
      return [name, document];
    });
    return Object.fromEntries(entries) as ReadResult<Required, Optional>;
  }

  /** Like `read`, for a wrapper that adds its own documents to the round trip of its caller. */
  async readTogether<Required1, Optional1, Required2, Optional2>(
    first: Reads<Required1, Optional1>,
    second: Reads<Required2, Optional2>,
  ): Promise<ReadResult<Required1, Optional1> & ReadResult<Required2, Optional2>> {
    const documents = await this.read({
      required: { ...first.required, ...second.required },
      optional: { ...first.optional, ...second.optional },
    });
    return documents as ReadResult<Required1, Optional1> & ReadResult<Required2, Optional2>;
  }

  /** Reads and locks every result of `query`. It contends more than `read`, so use it on rare paths only. */
  async list<Document>(query: Query<Document>): Promise<Document[]> {
    const { docs } = await this.transaction.get(query);
    return docs.map((snapshot) => snapshot.data());
  }

  /** Fails the commit if the document exists. */
  create<Document extends StoredDocument>(
    collection: Collection<Document>,
    document: NoInfer<Document>,
  ): void {
    this.transaction.create(this.database.getRef(collection, document.id), document);
  }

  set<Document extends StoredDocument>(
    collection: Collection<Document>,
    document: NoInfer<Document>,
  ): void {
    this.transaction.set(this.database.getRef(collection, document.id), document);
  }

  update<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
    changes: Partial<NoInfer<Document>>,
  ): void {
    this.transaction.update(this.database.getRef(collection, id), changes as DocumentData);
  }

  delete<Document extends StoredDocument>(collection: Collection<Document>, id: string): void {
    this.transaction.delete(this.database.getRef(collection, id));
  }
}
