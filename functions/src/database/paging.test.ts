import { createTestServer } from '@/tests/fixtures/testServer';
import { iteratePages } from './paging';

async function createItems(ids) {
  const items = createTestServer().database.firestore.collection('items');
  for (const id of ids) await items.doc(id).create({ id, status: 'open' });
  return items;
}

async function listPageIds(query, options, processPage = () => {}) {
  const pageIds = [];
  for await (const page of iteratePages(query, { pageSize: 2, ...options })) {
    pageIds.push(page.map(({ id }) => id));
    await processPage(page);
  }
  return pageIds;
}

test.each([
  ['', []],
  ['ab', [['a', 'b']]],
  ['abc', [['a', 'b'], ['c']]],
])('splits the items "%s" into pages that are never empty', async (ids, expected) => {
  expect(await listPageIds(await createItems(ids))).toEqual(expected);
});

test('skips nothing when processed items stop matching the query', async () => {
  const items = await createItems('abc');

  const pageIds = await listPageIds(items.where('status', '==', 'open'), {}, (page) =>
    Promise.all(page.map(({ id }) => items.doc(id).update({ status: 'done' }))),
  );

  expect(pageIds).toEqual([['a', 'b'], ['c']]);
});

test('with a snapshot, ignores a write between two pages', async () => {
  const items = await createItems('abc');
  const { readTime } = await items.get();

  const pageIds = await items.firestore.runTransaction(
    (transaction) => listPageIds(items, { transaction }, () => items.doc('d').set({ id: 'd' })),
    { readOnly: true, readTime },
  );

  expect(pageIds).toEqual([['a', 'b'], ['c']]);
});
