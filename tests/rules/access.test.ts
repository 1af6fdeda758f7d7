import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { accessTable } from './accessTable';
import { clients, isAllowed, runWithoutRules } from './rulesEnvironment';

const SOURCE_DIRECTORIES = ['domain', 'functions/src'];
const COLLECTION_DEFINITION_PATTERN = /=\s*defineCollection\b[^(]*\(\s*'?(\w+)/g;

function listDefinedCollections() {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  );
  return filePaths
    .filter((filePath) => filePath.endsWith('.ts') && !filePath.endsWith('.test.ts'))
    .flatMap((filePath) => [
      ...readFileSync(filePath, 'utf8').matchAll(COLLECTION_DEFINITION_PATTERN),
    ])
    .map(([, collectionName]) => collectionName);
}

/** Tries every operation as every caller. `adminClient` puts the document in the state that each needs. */
async function listAllowedOperations(adminClient, collectionName) {
  const { document = { id: 'document-1', memberId: 'owner' }, update = { status: 'active' } } =
    accessTable[collectionName];
  const adminRef = doc(adminClient, collectionName, document.id);
  const operations = {
    create: (documentRef) => setDoc(documentRef, document),
    get: getDoc,
    listOwned: ({ parent }) => getDocs(query(parent, where('memberId', '==', 'owner'))),
    listAll: ({ parent }) => getDocs(parent),
    update: (documentRef) => updateDoc(documentRef, update),
    delete: deleteDoc,
  };
  const operationsByCaller = {};

  for (const [name, runOperation] of Object.entries(operations)) {
    const resetDocument = name === 'create' ? operations.delete : operations.create;
    await resetDocument(adminRef);
    for (const [caller, client] of Object.entries(clients)) {
      if (await isAllowed(runOperation(doc(client, collectionName, document.id)))) {
        operationsByCaller[caller] = [...(operationsByCaller[caller] ?? []), name];
        await resetDocument(adminRef);
      }
    }
  }
  return operationsByCaller;
}

test('the table has one row for each collection that the source defines', () => {
  const productionRows = Object.keys(accessTable).filter((name) => !/^dev[A-Z]/.test(name));

  expect(productionRows.sort()).toEqual(listDefinedCollections().sort());
});

test.each(Object.keys(accessTable))('%s allows only the operations in its row', (name) =>
  runWithoutRules(async (adminClient) => {
    expect(await listAllowedOperations(adminClient, name)).toEqual(accessTable[name].allowed);
  }),
);
