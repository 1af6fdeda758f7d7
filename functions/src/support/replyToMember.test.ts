import { randomUUID } from 'node:crypto';
import { notifications } from '@/domain/notifications/notification';
import { supportMessages } from '@/domain/support/supportMessage';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember } from '@/tests/fixtures/members';
import { sendSupportReply } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server);
});

test('adds a message from the agent to the thread', async () => {
  const { messageId } = await sendSupportReply(server, member, 'It arrives on Monday.');

  expect(await listMemberDocuments(server, supportMessages, member)).toMatchObject([
    { id: messageId, fromAgent: true, body: 'It arrives on Monday.' },
  ]);
});

test('adds an unread notification', async () => {
  await sendSupportReply(server, member, 'It arrives on Monday.');

  expect(await listMemberDocuments(server, notifications, member)).toMatchObject([
    { event: { kind: 'support_reply' }, readAt: null },
  ]);
});

test('replies once for a repeated idempotency key', async () => {
  const idempotencyKey = randomUUID();

  await sendSupportReply(server, member, 'It arrives on Monday.', idempotencyKey);
  await sendSupportReply(server, member, 'It arrives on Monday.', idempotencyKey);

  expect(await listMemberDocuments(server, supportMessages, member)).toHaveLength(1);
  expect(await listMemberDocuments(server, notifications, member)).toHaveLength(1);
});

test('refuses a repeated idempotency key with another body', async () => {
  const idempotencyKey = randomUUID();
  await sendSupportReply(server, member, 'It arrives on Monday.', idempotencyKey);

  await expect(
    sendSupportReply(server, member, 'It arrives on Friday.', idempotencyKey),
  ).rejects.toMatchObject({ errorCode: 'idempotency_conflict' });
});

test('refuses an unknown member', async () => {
  await expect(sendSupportReply(server, { id: randomUUID() }, 'Hello')).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});
