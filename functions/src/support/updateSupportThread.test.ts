import { randomUUID } from 'node:crypto';
import pWaitFor from 'p-wait-for';
import { supportMessages } from '@/domain/support/supportMessage';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { supportThreads } from './supportThread';

test('runs as a trigger when a member writes a message', async () => {
  const { database } = sharedServer;
  const member = await createTestMember(sharedServer);
  const id = randomUUID();
  const sentAt = new Date();

  await database
    .getRef(supportMessages, id)
    .create({ id, memberId: member.id, fromAgent: false, body: 'Where is my card?', sentAt });

  await pWaitFor(async () => (await database.findDocument(supportThreads, member.id)) !== null, {
    timeout: 60_000,
  });
  expect(await database.getDocument(supportThreads, member.id)).toMatchObject({
    waitingSince: sentAt,
    lastMessageBody: 'Where is my card?',
  });
});
