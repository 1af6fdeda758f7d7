import { employers } from '@/domain/employers/employer';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestServer } from '@/tests/fixtures/testServer';
import { processDocuments } from './processDocuments';

async function runJobWithOneFailure(server) {
  for (const id of ['a', 'b', 'c']) await createTestEmployer(server, { id });
  return processDocuments(server, {
    name: 'testJob',
    query: server.database.getCollection(employers),
    async processDocument({ id }) {
      if (id === 'a') throw new Error('Unexpected');
    },
  });
}

test('processes the other documents when one fails', async () => {
  expect(await runJobWithOneFailure(createTestServer())).toEqual({
    processedCount: 2,
    failedCount: 1,
  });
});

test('logs the job, the document and the cause of a failure', async () => {
  const server = createTestServer();

  await runJobWithOneFailure(server);

  expect(server.logger.error.mock.calls).toEqual([
    ['testJob failed for document a', new Error('Unexpected')],
  ]);
});

test('processes the other documents when one does not match its schema', async () => {
  const server = createTestServer();
  await server.database.firestore.doc('employers/malformed').create({ name: 7 });

  expect(await runJobWithOneFailure(server)).toEqual({ processedCount: 2, failedCount: 2 });
});
