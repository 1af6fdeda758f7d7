import { z } from 'zod/v3';
import { createTestServer } from '@/tests/fixtures/testServer';
import { listDocuments } from '../database/paging';
import { deliverDueOutboxMessages, deliverOutboxMessage } from './delivery';
import { enqueueOutboxMessage, outbox } from './outboxMessage';

let server;
let task;

beforeEach(async () => {
  server = createTestServer({ time: '2027-01-08T17:00:00Z' });
  task = { kind: 'test.send', payloadSchema: z.object({ text: z.string() }), deliver: jest.fn() };
  await server.database.runTransaction(async (transaction) =>
    enqueueOutboxMessage(transaction, task, { text: 'hello' }),
  );
});

const deliverDueMessages = () => deliverDueOutboxMessages(server, [task]);
const listMessages = () => listDocuments(server.database.getCollection(outbox));

test('delivers the payload and deletes the message', async () => {
  await deliverDueMessages();

  expect(task.deliver.mock.lastCall[1]).toEqual({ text: 'hello' });
  expect(await listMessages()).toEqual([]);
});

test.each([
  [59, 1],
  [60, 2],
])('%i seconds after a failure, the attempt count is %i', async (seconds, expectedCount) => {
  task.deliver.mockRejectedValueOnce(new Error('Timeout'));
  await deliverDueMessages();
  server.clock.advanceBy({ seconds });

  await deliverDueMessages();

  expect(task.deliver).toHaveBeenCalledTimes(expectedCount);
});

test('doubles the backoff up to an hour', async () => {
  task.deliver.mockRejectedValue(new Error('Timeout'));
  const backoffMinutes = [];

  for (let attemptIndex = 0; attemptIndex < 8; attemptIndex += 1) {
    await deliverDueMessages();
    const [{ nextAttemptAt }] = await listMessages();
    backoffMinutes.push((nextAttemptAt - server.clock.getCurrentTime()) / 60_000);
    server.clock.setTime(nextAttemptAt);
  }

  expect(backoffMinutes).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('does not deliver a message while another delivery holds its lease', async () => {
  const [{ id }] = await listMessages();
  task.deliver.mockImplementationOnce(() => deliverOutboxMessage(server, [task], id));

  await deliverOutboxMessage(server, [task], id);

  expect(task.deliver).toHaveBeenCalledTimes(1);
});

test('ignores a repeated trigger for a delivered message', async () => {
  const [{ id }] = await listMessages();
  await deliverOutboxMessage(server, [task], id);

  await deliverOutboxMessage(server, [task], id);

  expect(task.deliver).toHaveBeenCalledTimes(1);
});

test('keeps a message of an unknown kind', async () => {
  await deliverDueOutboxMessages(server, []);

  expect(await listMessages()).toMatchObject([{ kind: 'test.send', attemptCount: 1 }]);
});
