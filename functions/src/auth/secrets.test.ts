import { inspect } from 'node:util';
import { submitActivationCode } from '@/tests/fixtures/cards';
import {
  createTestInvitation,
  publicCaller,
  receiveSignUpCode,
  signUpInvitedWorker,
} from '@/tests/fixtures/invitations';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { listDocuments } from '../database/paging';
import { requestPasswordReset } from './requestPasswordReset';
import { resetPassword } from './resetPassword';

/** Returns `server` with an email provider that sends each message and then times out. */
function addEmailTimeout(server) {
  async function sendEmail(message) {
    await server.email.sendEmail(message);
    throw new Error('Timeout');
  }
  return { ...server, email: { sendEmail } };
}

/** Runs sign-up, activation and password reset, with every failure that logs. Returns their secrets. */
async function runMembershipFlows(server) {
  const failingServer = addEmailTimeout(server);
  const invitation = await createTestInvitation(server);
  const { contact, invitationCode, card } = invitation;
  await deliverOutbox(failingServer);
  await expect(receiveSignUpCode(failingServer, invitation)).rejects.toThrow();
  const timedOutCode = await waitForVerificationCode(server, contact);

  server.clock.advanceBy({ minutes: 1 });
  await deliverOutbox(server);
  const member = await signUpInvitedWorker(server, invitation);
  const signUpCode = await waitForVerificationCode(server, contact);
  await submitActivationCode(server, member, card.activationCode);

  await requestPasswordReset(failingServer, publicCaller, { contact });
  const resetCode = await waitForVerificationCode(server, contact);
  const password = 'a brand new password';
  await resetPassword(server, publicCaller, { contact, verificationCode: resetCode, password });

  return [
    invitationCode,
    invitationCode.replace('-', ''),
    timedOutCode,
    signUpCode,
    resetCode,
    card.activationCode,
    member.password,
    password,
  ];
}

function findSecrets(value, secrets) {
  const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
  return secrets.filter((secret) => new RegExp(`\\b${secret}\\b`).test(text));
}

test('logs no code or password', async () => {
  const server = createTestServer();
  const { info, error } = server.logger;

  const secrets = await runMembershipFlows(server);

  expect(error).toHaveBeenCalledTimes(3);
  expect(findSecrets([info.mock.calls, error.mock.calls], secrets)).toEqual([]);
});

test('stores no code or password, in an idempotency record or any other document', async () => {
  const server = createTestServer();

  const secrets = await runMembershipFlows(server);

  const collections = await server.database.firestore.listCollections();
  const productionCollections = collections.filter(({ id }) => !id.startsWith('dev'));
  const documents = await Promise.all(productionCollections.map(listDocuments));
  expect(productionCollections.map(({ id }) => id)).toContain('idempotencyRecords');
  expect(findSecrets(documents, secrets)).toEqual([]);
});
