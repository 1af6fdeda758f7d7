import {
  collection,
  doc,
  onSnapshot,
  query,
  type DocumentSnapshot,
  type Firestore,
  type QueryConstraint,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Collection, StoredDocument } from '@/domain/collection';

interface LiveObserver<Data> {
  onData(data: Data): void;
  onError(error: Error): void;
}

/** Server data that `useLiveQuery` can subscribe to. Sources with equal keys are interchangeable. */
export interface LiveSource<Data> {
  queryKey: readonly unknown[];
  /** Keeps the data on the phone for offline use. Only a bounded number of keys may set it. */
  isSaved?: boolean;
  subscribe(firestore: Firestore, observer: LiveObserver<Data>): Unsubscribe;
}

// Metadata changes report each confirmation by the server, which is the "last updated" time.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function parseDocument<Document extends StoredDocument>(
  { schema }: Collection<Document>,
  snapshot: DocumentSnapshot,
): Document {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

function createSnapshotListener<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  observer: LiveObserver<Data>,
  parseSnapshot: (snapshot: Snapshot) => Data,
): (snapshot: Snapshot) => void {
  return (snapshot) => {
    // Offline, Firestore emits empty snapshots from its memory cache. They must not replace saved data.
    if (snapshot.metadata.fromCache) return;
    try {
      observer.onData(parseSnapshot(snapshot));
    } catch (error) {
      observer.onError(error as Error);
    }
  };
}

/** A source for one document that is known to exist. */
export function createDocumentSource<Document extends StoredDocument>(
  definition: Collection<Document>,
  { id, isSaved }: { id: string; isSaved?: boolean },
): LiveSource<Document> {
  return {
    queryKey: [definition.name, 'document', id],
    isSaved,
    subscribe: (firestore, observer) =>
      onSnapshot(
        doc(firestore, definition.name, id),
        LISTEN_OPTIONS,
        createSnapshotListener(observer, (snapshot) => parseDocument(definition, snapshot)),
        observer.onError,
      ),
  };
}

interface ListOptions {
  /** Identifies the list within its collection: a name, and every value that `constraints` depends on. */
  key: readonly unknown[];
  constraints: QueryConstraint[];
  isSaved?: boolean;
}

/** A source for a query. `constraints` bounds it by a limit or by dates. */
export function createListSource<Document extends StoredDocument>(
  definition: Collection<Document>,
  { key, constraints, isSaved }: ListOptions,
): LiveSource<Document[]> {
  return {
    queryKey: [definition.name, 'list', ...key],
    isSaved,
    subscribe: (firestore, observer) =>
      onSnapshot(
        query(collection(firestore, definition.name), ...constraints),
        LISTEN_OPTIONS,
        createSnapshotListener(observer, ({ docs }) =>
          docs.map((snapshot) => parseDocument(definition, snapshot)),
        ),
        observer.onError,
      ),
  };
}
