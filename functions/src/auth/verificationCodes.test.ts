import {
  createTestInvitation,
  receiveSignUpCode,
  submitSignUpCode,
} from '@/tests/fixtures/invitations';
import { getWrongVerificationCode } from '@/tests/fixtures/messages';
import { createTestServer } from '@/tests/fixtures/testServer';

let server;
let invitation;
let code;

beforeEach(async () => {
  server = createTestServer();
  invitation = await createTestInvitation(server);
  code = await receiveSignUpCode(server, invitation);
});

/** Returns the response or the refusal. */
function submitCode(verificationCode) {
  return submitSignUpCode(server, invitation, verificationCode).catch((error) => error);
}

async function submitWrongCodes(attemptCount) {
  const refusals = [];
  for (let index = 0; index < attemptCount; index += 1) {
    refusals.push(await submitCode(getWrongVerificationCode(code)));
  }
  return refusals;
}

test('reports the remaining attempts after each wrong code', async () => {
  const refusals = await submitWrongCodes(5);

  expect(refusals).toMatchObject(
    [4, 3, 2, 1, 0].map((attemptsRemaining) => ({
      errorCode: 'verification_code_invalid',
      details: { attemptsRemaining },
    })),
  );
});

test('refuses a sixth attempt with the right code', async () => {
  await submitWrongCodes(5);

  expect(await submitCode(code)).toMatchObject({ errorCode: 'too_many_attempts' });
});

test('accepts the retry of a correct fifth attempt', async () => {
  await submitWrongCodes(4);
  await submitCode(code);

  expect(await submitCode(code)).toHaveProperty('customToken');
});

test('counts every concurrent guess', async () => {
  await Promise.all(Array.from({ length: 5 }, () => submitWrongCodes(1)));

  expect(await submitCode(code)).toMatchObject({ errorCode: 'too_many_attempts' });
});

test('compares at most five of 20 concurrent guesses', async () => {
  const refusals = await Promise.all(Array.from({ length: 20 }, () => submitWrongCodes(1)));

  const uncompared = refusals.flat().filter(({ errorCode }) => errorCode === 'too_many_attempts');
  expect(uncompared.length).toBeGreaterThanOrEqual(15);
});

test('accepts a code in the last second of its 10 minutes', async () => {
  server.clock.advanceBy({ minutes: 9, seconds: 59 });

  expect(await submitCode(code)).toHaveProperty('customToken');
});

test('refuses a code after 10 minutes', async () => {
  server.clock.advanceBy({ minutes: 10 });

  expect(await submitCode(code)).toMatchObject({ errorCode: 'verification_code_expired' });
});

test('refuses the previous code after a resend', async () => {
  server.clock.advanceBy({ seconds: 30 });
  await receiveSignUpCode(server, invitation);

  expect(await submitCode(code)).toMatchObject({ errorCode: 'verification_code_invalid' });
});

test('allows new attempts after a resend', async () => {
  await submitWrongCodes(5);

  server.clock.advanceBy({ seconds: 30 });
  const newCode = await receiveSignUpCode(server, invitation);

  expect(await submitCode(newCode)).toHaveProperty('customToken');
});

test('refuses the code for another contact', async () => {
  const otherInvitation = await createTestInvitation(server);

  await expect(submitSignUpCode(server, otherInvitation, code)).rejects.toMatchObject({
    errorCode: 'verification_code_expired',
  });
});
