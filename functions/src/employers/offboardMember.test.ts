import { members } from '@/domain/members/member';
import { createTestEmployer } from '@/tests/fixtures/employers';
import {
  createTestInvitation,
  submitInvitationCode,
  verifyInvitedWorker,
} from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { offboardWorker } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';

test('offboards a worker who has signed up', async () => {
  const server = createTestServer();
  const member = await verifyInvitedWorker(server, await createTestInvitation(server));

  await offboardWorker(server, member);

  expect((await server.database.getDocument(members, member.id)).status).toBe('offboarded');
});

test('is safe to repeat', async () => {
  const server = createTestServer();
  const member = await verifyInvitedWorker(server, await createTestInvitation(server));

  await offboardWorker(server, member);
  await offboardWorker(server, member);

  expect((await server.database.getDocument(members, member.id)).status).toBe('offboarded');
});

test('expires the invitation of a worker who has not signed up', async () => {
  const server = createTestServer();
  const invitation = await createTestInvitation(server);

  await offboardWorker(server, invitation);

  await expect(submitInvitationCode(server, invitation)).rejects.toMatchObject({
    errorCode: 'invitation_expired',
  });
});

test("refuses another employer's worker", async () => {
  const server = createTestServer();
  const { contact } = await createTestMember(server);
  const employer = await createTestEmployer(server);

  await expect(offboardWorker(server, { employer, contact })).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});
