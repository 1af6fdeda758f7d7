import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { createTestServer } from '@/tests/fixtures/testServer';

const items = defineCollection('items', z.object({ id: z.string(), createdAt: timestampSchema }));

let clock;
let database;

beforeEach(async () => {
  ({ clock, database } = createTestServer({ time: '2027-01-08T17:00:00Z' }));
  await database.runTransaction(async (transaction) =>
    transaction.create(items, { id: 'a', createdAt: transaction.now }),
  );
});

test('reads documents by name, with null for a missing optional one', async () => {
  const documents = await database.runTransaction((transaction) =>
    transaction.read({
      required: { stored: database.getRef(items, 'a') },
      optional: { missing: database.getRef(items, 'b') },
    }),
  );

  expect(documents).toEqual({
    stored: { id: 'a', createdAt: new Date('2027-01-08T17:00:00Z') },
    missing: null,
  });
});

test('fails a transaction whose required document is missing', async () => {
  const result = database.runTransaction((transaction) =>
    transaction.read({ required: { missing: database.getRef(items, 'b') } }),
  );

  await expect(result).rejects.toThrow('Required document items/b does not exist');
});

test('throws for a document that does not match its schema', async () => {
  await database.firestore.doc('items/a').update({ createdAt: 'yesterday' });

  await expect(database.getDocument(items, 'a')).rejects.toThrow('Expected a Timestamp');
});

test('takes the time of a transaction after its reads, and keeps it', async () => {
  const times = await database.runTransaction(async (transaction) => {
    await transaction.read({ required: { stored: database.getRef(items, 'a') } });
    clock.advanceBy({ seconds: 3 });
    const firstTime = transaction.now;
    clock.advanceBy({ seconds: 3 });
    return [firstTime, transaction.now];
  });

  expect(times).toEqual([new Date('2027-01-08T17:00:03Z'), new Date('2027-01-08T17:00:03Z')]);
});
