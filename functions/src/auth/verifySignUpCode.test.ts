import { wallets } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import {
  createTestInvitation,
  receiveSignUpCode,
  signUpInvitedWorker,
  submitSignUpCode,
  verifyInvitedWorker,
} from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { endAgreement } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { assignRole } from '../members/assignRole';

let server;
let invitation;

beforeEach(async () => {
  server = createTestServer();
  invitation = await createTestInvitation(server, { contact: '+15145550142', language: 'fr' });
});

test('creates the member from the invitation, with no password yet', async () => {
  expect(await verifyInvitedWorker(server, invitation)).toMatchObject({
    id: invitation.memberId,
    employerId: invitation.employer.id,
    displayName: 'Maya Tremblay',
    phone: '+15145550142',
    email: null,
    hasPassword: false,
    pendingCardId: invitation.card.id,
    preferences: { language: 'fr' },
  });
});

test('creates a wallet with a zero balance', async () => {
  const member = await verifyInvitedWorker(server, invitation);

  expect(await server.database.getDocument(wallets, member.id)).toMatchObject({
    balanceCents: 0,
    currency: 'CAD',
  });
});

test('creates an Auth user with the member role', async () => {
  const member = await verifyInvitedWorker(server, invitation);

  expect(await server.auth.getUser(member.id)).toMatchObject({
    email: '15145550142@phone.sunup.invalid',
    customClaims: { role: 'member', employerId: invitation.employer.id },
  });
});

test('refuses a correct code after the agreement has ended', async () => {
  const code = await receiveSignUpCode(server, invitation);
  await endAgreement(server, invitation.employer);

  await expect(submitSignUpCode(server, invitation, code)).rejects.toMatchObject({
    errorCode: 'agreement_inactive',
  });
});

test('refuses the same code once the member has a password', async () => {
  await signUpInvitedWorker(server, invitation);
  const code = await waitForVerificationCode(server, invitation.contact);

  await expect(submitSignUpCode(server, invitation, code)).rejects.toMatchObject({
    errorCode: 'invitation_invalid',
  });
});

test('refuses a contact that has signed up through another employer', async () => {
  const otherInvitation = await createTestInvitation(server, { contact: invitation.contact });
  await signUpInvitedWorker(server, otherInvitation);

  server.clock.advanceBy({ seconds: 30 });

  await expect(verifyInvitedWorker(server, invitation)).rejects.toMatchObject({
    errorCode: 'contact_in_use',
  });
});

test('creates no member for an address that became a staff user after the invitation', async () => {
  const emailInvitation = await createTestInvitation(server);
  const { uid } = await server.auth.createUser({ email: emailInvitation.contact });
  await assignRole(server.auth, uid, { role: 'operator' });

  await expect(verifyInvitedWorker(server, emailInvitation)).rejects.toMatchObject({
    errorCode: 'contact_in_use',
  });
  expect(await server.database.findDocument(members, emailInvitation.memberId)).toBeNull();
});

test('does not delete a member whose Auth email is the invited address', async () => {
  const otherMember = await createTestMember(server);
  await server.auth.updateUser(otherMember.id, { email: '15145550142@phone.sunup.invalid' });

  await expect(verifyInvitedWorker(server, invitation)).rejects.toMatchObject({
    errorCode: 'contact_in_use',
  });
  expect(await server.auth.getUser(otherMember.id)).toMatchObject({ uid: otherMember.id });
});

describe('an interrupted sign-up', () => {
  test.each([
    ['Auth user', (memberId) => server.auth.deleteUser(memberId)],
    ['role', (memberId) => server.auth.setCustomUserClaims(memberId, null)],
  ])('completes on retry when the member has no %s yet', async (_description, undoStep) => {
    const code = await receiveSignUpCode(server, invitation);
    await submitSignUpCode(server, invitation, code);
    await undoStep(invitation.memberId);

    await submitSignUpCode(server, invitation, code);

    const { customClaims } = await server.auth.getUser(invitation.memberId);
    expect(customClaims).toMatchObject({ role: 'member' });
  });

  test('returns a token or a retryable refusal to each of two overlapping requests', async () => {
    const code = await receiveSignUpCode(server, invitation);

    const results = await Promise.allSettled([
      submitSignUpCode(server, invitation, code),
      submitSignUpCode(server, invitation, code),
    ]);

    const outcomes = results.map(({ status, reason }) => reason?.errorCode ?? status).sort();
    expect(outcomes).toEqual(['fulfilled', expect.stringMatching(/^(fulfilled|unavailable)$/)]);
  });

  test('can be repeated with the same invitation a month later, as after a reinstall', async () => {
    await verifyInvitedWorker(server, invitation);

    server.clock.advanceBy({ days: 30 });
    const code = await receiveSignUpCode(server, invitation);

    expect(await submitSignUpCode(server, invitation, code)).toHaveProperty('customToken');
  });
});
