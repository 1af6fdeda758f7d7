import { members } from '@/domain/members/member';
import { submitActivationCode } from '@/tests/fixtures/cards';
import { createTestInvitation, verifyInvitedWorker } from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { takeAdvance } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { setPassword } from './setPassword';

const request = { password: 'a brand new password' };

describe('the first password', () => {
  async function setPasswordAfter(duration) {
    const server = createTestServer();
    const invitation = await createTestInvitation(server);
    const member = await verifyInvitedWorker(server, invitation);
    server.clock.advanceBy(duration);
    await setPassword(server, member.caller, request);
    return { server, member, card: invitation.card };
  }

  test('can be set long after the one-time code', async () => {
    const { server, member } = await setPasswordAfter({ days: 30 });

    expect(await server.database.getDocument(members, member.id)).toMatchObject({
      hasPassword: true,
    });
  });

  test("keeps the caller's session valid", async () => {
    const { server, member, card } = await setPasswordAfter({ minutes: 1 });

    expect(await submitActivationCode(server, member, card.activationCode)).toEqual({
      cardId: card.id,
    });
  });
});

describe('a password change', () => {
  let server;
  let member;

  beforeEach(async () => {
    server = createTestServer();
    member = await createTestMember(server);
  });

  test('requires a sign-in within five minutes', async () => {
    server.clock.advanceBy({ minutes: 5 });

    await expect(setPassword(server, member.caller, request)).rejects.toMatchObject({
      errorCode: 'recent_sign_in_required',
    });
  });

  test('stops the money calls of a session that began after that of the caller', async () => {
    server.clock.advanceBy({ minutes: 1 });
    const caller = { ...member.caller, authenticatedAt: server.clock.getCurrentTime() };

    server.clock.advanceBy({ minutes: 1 });
    await setPassword(server, member.caller, request);

    await expect(takeAdvance(server, { ...member, caller }, 500)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  });

  test('is refused to a revoked session', async () => {
    server.clock.advanceBy({ minutes: 1 });
    await setPassword(server, member.caller, request);

    await expect(setPassword(server, member.caller, request)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  });
});
