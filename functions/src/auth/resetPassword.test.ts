import {
  createTestInvitation,
  publicCaller,
  signUpInvitedWorker,
} from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import {
  getWrongVerificationCode,
  listMessages,
  waitForVerificationCode,
} from '@/tests/fixtures/messages';
import { takeAdvance } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { requestPasswordReset } from './requestPasswordReset';
import { resetPassword } from './resetPassword';

const KNOWN_CONTACT = '+15145550142';
const UNKNOWN_CONTACT = '+15145550199';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server, { contact: KNOWN_CONTACT, language: 'fr' });
});

function requestCode(contact) {
  return requestPasswordReset(server, publicCaller, { contact });
}

async function receiveCode() {
  await requestCode(KNOWN_CONTACT);
  return waitForVerificationCode(server, KNOWN_CONTACT);
}

function submitCode(contact, verificationCode) {
  const password = 'a brand new password';
  return resetPassword(server, publicCaller, { contact, verificationCode, password });
}

test("sends the code in the member's language", async () => {
  await requestCode(KNOWN_CONTACT);

  expect(await listMessages(server, KNOWN_CONTACT)).toMatchObject([
    { body: expect.stringMatching(/^Votre code de réinitialisation Sunup est \d{6}\./) },
  ]);
});

test('sends nothing to an unknown contact', async () => {
  await requestCode(UNKNOWN_CONTACT);

  expect(await listMessages(server, UNKNOWN_CONTACT)).toEqual([]);
});

test('stops the money calls of earlier sessions', async () => {
  server.clock.advanceBy({ minutes: 1 });

  await submitCode(KNOWN_CONTACT, await receiveCode());

  await expect(takeAdvance(server, member, 500)).rejects.toMatchObject({
    errorCode: 'unauthenticated',
  });
});

test('accepts a code only once', async () => {
  const code = await receiveCode();
  await submitCode(KNOWN_CONTACT, code);

  await expect(submitCode(KNOWN_CONTACT, code)).rejects.toMatchObject({
    errorCode: 'verification_code_invalid',
  });
});

test('refuses a sign-up code', async () => {
  const { contact } = await signUpInvitedWorker(server, await createTestInvitation(server));
  const signUpCode = await waitForVerificationCode(server, contact);

  await expect(submitCode(contact, signUpCode)).rejects.toMatchObject({
    errorCode: 'verification_code_invalid',
  });
});

describe.each([
  ['a known', KNOWN_CONTACT],
  ['an unknown', UNKNOWN_CONTACT],
])('the answers to %s contact', (_description, contact) => {
  let wrongCode;

  beforeEach(async () => {
    await requestCode(UNKNOWN_CONTACT);
    wrongCode = getWrongVerificationCode(await receiveCode());
  });

  test('a request succeeds, even when the provider fails', async () => {
    server.sms = { sendSms: () => Promise.reject(new Error('Timeout')) };
    server.clock.advanceBy({ seconds: 30 });

    expect(await requestCode(contact)).toEqual({});
  });

  test('a resend within 30 seconds is refused', async () => {
    await expect(requestCode(contact)).rejects.toMatchObject({
      errorCode: 'rate_limited',
      details: { reason: 'resend_interval', retryAt: '2027-01-08T17:00:30.000Z' },
    });
  });

  test('a sixth code in an hour is refused', async () => {
    for (let index = 0; index < 4; index += 1) {
      server.clock.advanceBy({ minutes: 1 });
      await requestCode(contact);
    }

    await expect(requestCode(contact)).rejects.toMatchObject({
      errorCode: 'rate_limited',
      details: { reason: 'hourly_limit', retryAt: '2027-01-08T18:00:00.000Z' },
    });
  });

  test('a wrong code reports the remaining attempts', async () => {
    await expect(submitCode(contact, wrongCode)).rejects.toMatchObject({
      errorCode: 'verification_code_invalid',
      message: 'verificationCode does not match',
      details: { attemptsRemaining: 4 },
    });
  });

  test('a sixth attempt is refused', async () => {
    await Promise.allSettled(Array.from({ length: 5 }, () => submitCode(contact, wrongCode)));

    await expect(submitCode(contact, wrongCode)).rejects.toMatchObject({
      errorCode: 'verification_code_invalid',
      details: { reason: 'too_many_attempts' },
    });
  });

  test('an attempt after 10 minutes is refused as expired', async () => {
    server.clock.advanceBy({ minutes: 10 });

    await expect(submitCode(contact, wrongCode)).rejects.toMatchObject({
      errorCode: 'verification_code_invalid',
      details: { reason: 'verification_code_expired' },
    });
  });
});
