import { createTestMember } from '@/tests/fixtures/members';
import { sendMemberMessage, sendSupportReply, supportAgent } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';
import { listSupportThreads } from './listSupportThreads';

/** Creates a member who writes one message, and advances the clock by a minute. */
async function startThread(server, displayName) {
  const member = await createTestMember(server, { displayName });
  await sendMemberMessage(server, member, 'Where is my card?');
  server.clock.advanceBy({ minutes: 1 });
  return member;
}

function listThreads(server, fields) {
  return listSupportThreads(server, supportAgent, { filter: 'waiting', pageSize: 50, ...fields });
}

test('summarizes a waiting thread', async () => {
  const server = createTestServer();
  const member = await startThread(server, 'Maya Tremblay');
  await sendMemberMessage(server, member, 'I ordered it on Monday.');

  expect(await listThreads(server)).toEqual({
    threads: [
      {
        memberId: member.id,
        displayName: 'Maya Tremblay',
        waitingSince: '2027-01-08T17:00:00.000Z',
        lastMessageAt: '2027-01-08T17:01:00.000Z',
        lastMessageBody: 'I ordered it on Monday.',
      },
    ],
    nextCursor: null,
  });
});

test('lists the longest wait first, even after that member writes again', async () => {
  const server = createTestServer();
  const maya = await startThread(server, 'Maya');
  await startThread(server, 'Daniel');
  await sendMemberMessage(server, maya, 'Is anyone there?');

  const { threads } = await listThreads(server);

  expect(threads).toMatchObject([{ displayName: 'Maya' }, { displayName: 'Daniel' }]);
});

test('omits an answered thread from the waiting ones', async () => {
  const server = createTestServer();
  await sendSupportReply(server, await startThread(server, 'Maya'), 'It arrives on Monday.');

  expect(await listThreads(server)).toEqual({ threads: [], nextCursor: null });
});

test('keeps a thread waiting when the reply predates its last message', async () => {
  const server = createTestServer({ time: '2027-01-08T17:00:01Z' });
  const member = await startThread(server, 'Maya');
  server.clock.setTime('2027-01-08T17:00:00Z');

  await sendSupportReply(server, member, 'Is there anything else?');

  expect((await listThreads(server)).threads).toMatchObject([{ displayName: 'Maya' }]);
});

test('lists all threads with the latest message first', async () => {
  const server = createTestServer();
  await startThread(server, 'Maya');
  await sendSupportReply(server, await startThread(server, 'Daniel'), 'It arrives on Monday.');

  const { threads } = await listThreads(server, { filter: 'all' });

  expect(threads).toMatchObject([
    { displayName: 'Daniel', waitingSince: null },
    { displayName: 'Maya' },
  ]);
});

test('continues from the cursor of the previous page', async () => {
  const server = createTestServer();
  await startThread(server, 'Maya');
  await startThread(server, 'Daniel');
  const { nextCursor } = await listThreads(server, { pageSize: 1 });

  expect(await listThreads(server, { pageSize: 1, cursor: nextCursor })).toMatchObject({
    threads: [{ displayName: 'Daniel' }],
    nextCursor: null,
  });
});
