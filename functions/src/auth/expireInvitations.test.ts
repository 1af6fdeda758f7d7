import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestInvitation, verifyInvitedWorker } from '@/tests/fixtures/invitations';
import { createTestServer } from '@/tests/fixtures/testServer';
import { expireInvitations } from './expireInvitations';
import { invitations } from './invitation';

async function getStatus(server, { memberId }) {
  const [{ status }] = await listMemberDocuments(server, invitations, { id: memberId });
  return status;
}

test.each([
  [13, 'pending'],
  [14, 'expired'],
])('after %i days an unused invitation is %s', async (days, expected) => {
  const server = createTestServer();
  const invitation = await createTestInvitation(server);

  server.clock.advanceBy({ days });
  await expireInvitations(server);

  expect(await getStatus(server, invitation)).toBe(expected);
});

test('leaves an accepted invitation unchanged', async () => {
  const server = createTestServer();
  const invitation = await createTestInvitation(server);
  await verifyInvitedWorker(server, invitation);

  server.clock.advanceBy({ days: 14 });
  await expireInvitations(server);

  expect(await getStatus(server, invitation)).toBe('accepted');
});
