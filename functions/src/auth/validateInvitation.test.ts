import {
  createTestInvitation,
  signUpInvitedWorker,
  submitInvitationCode,
  verifyInvitedWorker,
} from '@/tests/fixtures/invitations';
import { endAgreement } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { closeAccount } from './closeAccount';

const unknownInvitation = { invitationCode: '7KQ4M-2XH9P' };

let server;
let invitation;

beforeEach(async () => {
  server = createTestServer();
  invitation = await createTestInvitation(server, { contact: '+15145550142' });
});

async function submitUnknownCodes(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(submitInvitationCode(server, unknownInvitation)).rejects.toMatchObject({
      errorCode: 'invitation_invalid',
    });
  }
}

test('returns the employer name and the masked contact', async () => {
  expect(await submitInvitationCode(server, invitation)).toEqual({
    employerName: 'Harbour & Pine',
    maskedContact: '(•••) •••-0142',
    contactKind: 'phone',
  });
});

test.each(['7KQ4M-2XH9P', 'a/b'])('refuses the unknown code %s', async (invitationCode) => {
  await expect(submitInvitationCode(server, { invitationCode })).rejects.toMatchObject({
    errorCode: 'invitation_invalid',
  });
});

test('accepts an invitation in the last second of its 14 days', async () => {
  server.clock.setTime('2027-01-22T16:59:59Z');

  expect(await submitInvitationCode(server, invitation)).toMatchObject({ contactKind: 'phone' });
});

test('refuses an invitation at 14 days, before the expiry job has run', async () => {
  server.clock.setTime('2027-01-22T17:00:00Z');

  await expect(submitInvitationCode(server, invitation)).rejects.toMatchObject({
    errorCode: 'invitation_expired',
  });
});

test('refuses a used invitation', async () => {
  await signUpInvitedWorker(server, invitation);

  await expect(submitInvitationCode(server, invitation)).rejects.toMatchObject({
    errorCode: 'invitation_invalid',
    details: { reason: 'used' },
  });
});

test('refuses the invitation of an account that closed without a password', async () => {
  const member = await verifyInvitedWorker(server, invitation);
  await closeAccount(server, member.caller);

  await expect(submitInvitationCode(server, invitation)).rejects.toMatchObject({
    details: { reason: 'used' },
  });
});

test('refuses an invitation after the agreement has ended', async () => {
  await endAgreement(server, invitation.employer);

  await expect(submitInvitationCode(server, invitation)).rejects.toMatchObject({
    errorCode: 'agreement_inactive',
  });
});

describe('rate limit', () => {
  test('refuses even a valid code after 30 failures from one IP address', async () => {
    await submitUnknownCodes(30);

    await expect(submitInvitationCode(server, invitation)).rejects.toMatchObject({
      errorCode: 'rate_limited',
      details: { retryAt: '2027-01-08T17:10:00.000Z' },
    });
  });

  test('ends after 10 minutes', async () => {
    await submitUnknownCodes(30);

    server.clock.advanceBy({ minutes: 10 });

    expect(await submitInvitationCode(server, invitation)).toMatchObject({ contactKind: 'phone' });
  });

  test('does not apply to another IP address', async () => {
    await submitUnknownCodes(30);

    const response = await submitInvitationCode(server, invitation, { ipAddress: '192.0.2.2' });

    expect(response).toMatchObject({ contactKind: 'phone' });
  });

  test('does not count a successful look-up', async () => {
    await submitUnknownCodes(29);
    await submitInvitationCode(server, invitation);

    expect(await submitInvitationCode(server, invitation)).toMatchObject({ contactKind: 'phone' });
  });
});
