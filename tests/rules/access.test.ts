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

/** Tries every operation with `client`. `adminClient` puts the document in the state that each needs. */
async function listAllowedOperations(client, adminClient, collectionName) {
  const { document = { id: 'document-1', memberId: 'owner' }, update = { status: 'active' } } =
    accessTable[collectionName];
  const documentRef = doc(client, collectionName, document.id);
  const adminRef = doc(adminClient, collectionName, document.id);

  await deleteDoc(adminRef);
  const isCreateAllowed = await isAllowed(setDoc(documentRef, document));
  await setDoc(adminRef, document);

  const results = {
    create: isCreateAllowed,
    get: await isAllowed(getDoc(documentRef)),
    listOwned: await isAllowed(
      getDocs(query(documentRef.parent, where('memberId', '==', 'owner'))),
    ),
    listAll: await isAllowed(getDocs(documentRef.parent)),
    update: await isAllowed(updateDoc(documentRef, update)),
    delete: await isAllowed(deleteDoc(documentRef)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

test('the table has one row for each collection that the source defines', () => {
  const productionRows = Object.keys(accessTable).filter((name) => !/^dev[A-Z]/.test(name));

  expect(productionRows.sort()).toEqual(listDefinedCollections().sort());
});

test.each(Object.keys(accessTable))('%s allows only the operations in its row', async (name) => {
  const allowed = {};

  await runWithoutRules(async (adminClient) => {
    for (const [caller, client] of Object.entries(clients)) {
      const operations = await listAllowedOperations(client, adminClient, name);
      if (operations.length > 0) allowed[caller] = operations;
    }
  });

  expect(allowed).toEqual(accessTable[name].allowed);
});
