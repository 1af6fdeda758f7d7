import { INVITATION_VALIDITY_DAYS } from '@/domain/auth/invitationCode';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { inviteTestWorker } from '@/tests/fixtures/invitations';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { listDocuments } from '../database/paging';
import { outbox } from '../outbox/outboxMessage';

describe('an invitation whose first delivery failed', () => {
  const worker = { contact: '+15145550142' };
  let server, employer, sendSms;

  beforeEach(async () => {
    sendSms = jest.fn().mockRejectedValue(new Error('Timeout'));
    server = createTestServer({ sms: { sendSms } });
    employer = await createTestEmployer(server);
    await inviteTestWorker(server, employer, worker);
    await deliverOutbox(server);
  });

  test('is retried under the same message ID', async () => {
    server.clock.advanceBy({ minutes: 1 });

    await deliverOutbox(server);

    const [[firstAttempt], [retry]] = sendSms.mock.calls;
    expect(firstAttempt.messageId).toEqual(expect.any(String));
    expect(retry.messageId).toBe(firstAttempt.messageId);
  });

  test('is deleted from the outbox when it expires', async () => {
    server.clock.advanceBy({ hours: INVITATION_VALIDITY_DAYS * 24 });

    await deliverOutbox(server);

    expect(await listDocuments(server.database.getCollection(outbox))).toEqual([]);
  });

  test('is not retried after a new invitation replaces it', async () => {
    const { invitationCode } = await inviteTestWorker(server, employer, worker);
    sendSms.mockClear();
    server.clock.advanceBy({ minutes: 1 });

    await deliverOutbox(server);

    expect(sendSms.mock.calls).toMatchObject([[{ body: expect.stringContaining(invitationCode) }]]);
  });
});
