import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type { Collection, StoredDocument } from '@/domain/collection';
import type { Clock } from '../gateways/clock';
import { DatabaseTransaction } from './DatabaseTransaction';

/** Firestore, typed and parsed by the collection definitions. */
export class Database {
  readonly firestore: Firestore;
  private readonly clock: Clock;

  constructor(firestore: Firestore, clock: Clock) {
    this.firestore = firestore;
    this.clock = clock;
  }

  getCollection<Document extends StoredDocument>(
    collection: Collection<Document>,
  ): CollectionReference<Document> {
    return this.firestore.collection(collection.name).withConverter<Document>({
      toFirestore: (document) => document as DocumentData,
      fromFirestore: (snapshot) => collection.schema.parse({ ...snapshot.data(), id: snapshot.id }),
    });
  }

  getRef<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): DocumentReference<Document> {
    return this.getCollection(collection).doc(id);
  }

  async findDocument<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document | null> {
    const snapshot = await this.getRef(collection, id).get();
    return snapshot.data() ?? null;
  }

  /** Reads a document whose absence is a fault of the server, not of the request. */
  async getDocument<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document> {
    const document = await this.findDocument(collection, id);
    if (!document) throw new Error(`Required document ${collection.name}/${id} does not exist`);
    return document;
  }

  /**
   * Firestore reruns `operation` after contention, and after a commit whose response was lost. It must
   * therefore have no effect outside the transaction, and recognize its own committed writes.
   */
  runTransaction<Result>(
    operation: (transaction: DatabaseTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.firestore.runTransaction((transaction) =>
      operation(new DatabaseTransaction(this, transaction, this.clock)),
    );
  }
}
