import { randomUUID } from 'node:crypto';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { grantRole } from './grantRole';
import { revokeRole } from './revokeRole';
import { assertStaffSessionValid } from './staffSessions';

const operator = { userId: 'operator' };
const email = 'lee@example.com';
const SIGN_IN_SECONDS = Date.parse('2027-01-08T16:59:00Z') / 1000;

let server;

beforeEach(() => {
  server = createTestServer({ email: { sendEmail: jest.fn() } });
});

function grantSupportRole() {
  return grantRole(server, operator, { email, role: 'support' });
}

function checkEarlierSession(uid) {
  return assertStaffSessionValid(server, { uid, auth_time: SIGN_IN_SECONDS });
}

describe('grantRole', () => {
  test('creates an admin of one employer', async () => {
    const { id: employerId } = await createTestEmployer(server);

    await grantRole(server, operator, { email, role: 'employerAdmin', employerId });

    const user = await server.auth.getUserByEmail(email);
    expect(user.customClaims).toEqual({ role: 'employerAdmin', employerId });
  });

  test('emails a new user the link that sets their password', async () => {
    await grantSupportRole();

    expect(server.email.sendEmail.mock.calls).toMatchObject([
      [{ to: email, body: expect.stringContaining('mode=resetPassword') }],
    ]);
  });

  test('sends the link again after a failed email', async () => {
    server.email.sendEmail.mockRejectedValueOnce(new Error('SMTP timeout'));
    await expect(grantSupportRole()).rejects.toMatchObject({ errorCode: 'provider_unavailable' });

    expect((await grantSupportRole()).isPasswordLinkSent).toBe(true);
  });

  test('keeps a staff user who has a password, and sends no link', async () => {
    const { userId } = await grantSupportRole();
    await server.auth.updateUser(userId, { password: 'correct horse battery' });

    expect(await grantRole(server, operator, { email, role: 'operator' })).toEqual({
      userId,
      isPasswordLinkSent: false,
    });
  });

  test('deletes a user without a role who registered the email first', async () => {
    const { uid } = await server.auth.createUser({ email, password: 'chosen by someone else' });

    await grantSupportRole();

    await expect(server.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('ends earlier sessions when the role changes', async () => {
    const { userId } = await grantRole(server, operator, { email, role: 'operator' });

    await grantSupportRole();

    await expect(checkEarlierSession(userId)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  });

  test('keeps earlier sessions when the role is the same', async () => {
    const { userId } = await grantSupportRole();

    await grantSupportRole();

    await expect(checkEarlierSession(userId)).resolves.toBeUndefined();
  });

  test("refuses a member's email", async () => {
    await createTestMember(server, { contact: email });

    await expect(grantSupportRole()).rejects.toMatchObject({ errorCode: 'contact_in_use' });
  });

  test('refuses an unknown employer', async () => {
    const request = { email, role: 'employerAdmin', employerId: randomUUID() };

    await expect(grantRole(server, operator, request)).rejects.toMatchObject({
      errorCode: 'employer_not_found',
    });
  });
});

describe('revokeRole', () => {
  test('removes the role', async () => {
    const { userId } = await grantSupportRole();

    expect(await revokeRole(server, operator, { email })).toEqual({ hadRole: true });
    expect((await server.auth.getUser(userId)).customClaims?.role).toBeUndefined();
  });

  test('says that an unknown email had no role', async () => {
    expect(await revokeRole(server, operator, { email })).toEqual({ hadRole: false });
  });

  test("refuses the caller's own role", async () => {
    const { userId } = await grantRole(server, operator, { email, role: 'operator' });

    await expect(revokeRole(server, { userId }, { email })).rejects.toMatchObject({
      errorCode: 'invalid_request',
    });
  });
});
