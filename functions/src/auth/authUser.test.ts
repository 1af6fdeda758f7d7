import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { devFirebaseOptions, emulatorEnvironment } from '@/dev/emulatorSettings';
import { getAuthEmail } from '@/domain/contact';
import {
  createTestInvitation,
  publicCaller,
  receiveSignUpCode,
  signUpInvitedWorker,
  submitSignUpCode,
  verifyInvitedWorker,
} from '@/tests/fixtures/invitations';
import { createTestMember, generateEmail, generatePhoneNumber } from '@/tests/fixtures/members';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createTestServer } from '@/tests/fixtures/testServer';
import { systemClock } from '../gateways/clock';
import { requestPasswordReset } from './requestPasswordReset';
import { resetPassword } from './resetPassword';
import { setPassword } from './setPassword';
import { updateProfile } from './updateProfile';

const NEW_PASSWORD = 'a brand new password';

let server;
let clientAuth;

beforeEach(() => {
  // The Auth emulator serves the client SDK from the development project only.
  server = { ...createTestServer({ clock: systemClock }), auth: sharedServer.auth };
  clientAuth = getAuth(initializeApp(devFirebaseOptions, randomUUID()));
  connectAuthEmulator(clientAuth, `http://${emulatorEnvironment.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
});

afterEach(() => deleteApp(clientAuth.app));

/** Signs in with the client SDK and returns the claims of the ID token. */
async function signInWithPassword(contact, password) {
  const { user } = await signInWithEmailAndPassword(clientAuth, getAuthEmail(contact), password);
  return (await user.getIdTokenResult()).claims;
}

async function completePasswordReset(contact) {
  await requestPasswordReset(server, publicCaller, { contact });
  const verificationCode = await waitForVerificationCode(server, contact);
  await resetPassword(server, publicCaller, { contact, verificationCode, password: NEW_PASSWORD });
}

test('the custom token signs in as the reserved member', async () => {
  const invitation = await createTestInvitation(server);
  const code = await receiveSignUpCode(server, invitation);
  const { customToken } = await submitSignUpCode(server, invitation, code);

  const { user } = await signInWithCustomToken(clientAuth, customToken);

  expect(await user.getIdTokenResult()).toMatchObject({
    claims: { sub: invitation.memberId, role: 'member', employerId: invitation.employer.id },
  });
});

describe.each([
  ['a phone', generatePhoneNumber],
  ['an email', generateEmail],
])('%s member', (_description, generateContact) => {
  test('signs in with the password from sign-up', async () => {
    const invitation = await createTestInvitation(server, { contact: generateContact() });

    const { contact, password } = await signUpInvitedWorker(server, invitation);

    expect(await signInWithPassword(contact, password)).toMatchObject({ role: 'member' });
  });

  test('signs in with the password from a reset', async () => {
    const { contact } = await createTestMember(server, { contact: generateContact() });

    await completePasswordReset(contact);

    expect(await signInWithPassword(contact, NEW_PASSWORD)).toMatchObject({ role: 'member' });
  });
});

describe('after a password change', () => {
  let member;

  beforeEach(async () => {
    member = await createTestMember(server);
    await setPassword(server, member.caller, { password: NEW_PASSWORD });
  });

  test('the previous password is refused', async () => {
    await expect(signInWithPassword(member.contact, member.password)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  test('an immediate sign-in gives a valid session', async () => {
    const claims = await signInWithPassword(member.contact, NEW_PASSWORD);
    const caller = { ...member.caller, authenticatedAt: new Date(claims.auth_time * 1000) };

    expect(await updateProfile(server, caller, { displayName: 'Maya Côté' })).toEqual({});
  });
});

describe('a password reset restores access for a member', () => {
  test('who never set a password', async () => {
    const { contact } = await verifyInvitedWorker(server, await createTestInvitation(server));

    await completePasswordReset(contact);

    expect(await signInWithPassword(contact, NEW_PASSWORD)).toMatchObject({ role: 'member' });
  });

  test('who has no Auth user', async () => {
    const { id, contact } = await createTestMember(server);
    await server.auth.deleteUser(id);

    await completePasswordReset(contact);

    expect(await signInWithPassword(contact, NEW_PASSWORD)).toMatchObject({
      sub: id,
      role: 'member',
    });
  });

  test('whose Auth email was changed', async () => {
    const { id, contact } = await createTestMember(server);
    await server.auth.updateUser(id, { email: generateEmail() });

    await completePasswordReset(contact);

    expect(await signInWithPassword(contact, NEW_PASSWORD)).toMatchObject({ sub: id });
  });
});

describe('an Auth user created earlier with the invited email', () => {
  const EARLIER_PASSWORD = 'chosen by someone else';
  let invitation;
  let earlierUser;

  beforeEach(async () => {
    invitation = await createTestInvitation(server);
    const { contact } = invitation;
    earlierUser = (await createUserWithEmailAndPassword(clientAuth, contact, EARLIER_PASSWORD))
      .user;
    await verifyInvitedWorker(server, invitation);
  });

  test('cannot sign in with its password', async () => {
    await expect(signInWithPassword(invitation.contact, EARLIER_PASSWORD)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  test('cannot refresh its token to gain the role', async () => {
    await expect(earlierUser.getIdToken(true)).rejects.toMatchObject({
      code: 'auth/invalid-refresh-token',
    });
  });
});
