import { randomUUID } from 'node:crypto';
import { createTestMember } from '@/tests/fixtures/members';
import { sendMemberMessage, supportAgent } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getSupportThread } from './getSupportThread';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server, { language: 'fr' });
});

function getThread(fields) {
  return getSupportThread(server, supportAgent, { memberId: member.id, pageSize: 2, ...fields });
}

async function sendThreeMessages(interval) {
  for (const body of ['1', '2', '3']) {
    await sendMemberMessage(server, member, body);
    server.clock.advanceBy(interval);
  }
}

test('describes the member, with the language in which to reply', async () => {
  expect((await getThread()).member).toEqual({
    id: member.id,
    displayName: 'Maya Tremblay',
    contact: member.contact,
    status: 'active',
    language: 'fr',
  });
});

test('returns the latest messages in chronological order', async () => {
  await sendThreeMessages({ minutes: 1 });

  expect((await getThread()).messages).toMatchObject([
    { body: '2', fromAgent: false, sentAt: '2027-01-08T17:01:00.000Z' },
    { body: '3', fromAgent: false, sentAt: '2027-01-08T17:02:00.000Z' },
  ]);
});

test('returns earlier messages on the next page', async () => {
  await sendThreeMessages({ minutes: 1 });
  const { nextCursor } = await getThread();

  expect(await getThread({ cursor: nextCursor })).toMatchObject({
    messages: [{ body: '1' }],
    nextCursor: null,
  });
});

test('neither skips nor repeats messages with equal times across pages', async () => {
  await sendThreeMessages({ minutes: 0 });

  const firstPage = await getThread();
  const secondPage = await getThread({ cursor: firstPage.nextCursor });

  const bodies = [...firstPage.messages, ...secondPage.messages].map(({ body }) => body);
  expect(bodies.sort()).toEqual(['1', '2', '3']);
});

test('omits the messages of other members', async () => {
  await sendMemberMessage(server, await createTestMember(server), 'Where is my card?');

  expect((await getThread()).messages).toEqual([]);
});

test('refuses an unknown member', async () => {
  await expect(getThread({ memberId: randomUUID() })).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});
