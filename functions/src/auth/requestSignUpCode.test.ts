import { createTestInvitation, receiveSignUpCode } from '@/tests/fixtures/invitations';
import { listMessages } from '@/tests/fixtures/messages';
import { createTestServer } from '@/tests/fixtures/testServer';

test.each([
  ['+15145550142', 'en', 'sms', /^Your Sunup code is \d{6}\./],
  ['sophie@example.com', 'fr', 'email', /^Votre code Sunup est \d{6}\./],
])('sends a six-digit code to %s in %s by %s', async (contact, language, channel, bodyPattern) => {
  const server = createTestServer();

  await receiveSignUpCode(server, await createTestInvitation(server, { contact, language }));

  expect(await listMessages(server, contact)).toMatchObject([
    { channel, body: expect.stringMatching(bodyPattern) },
  ]);
});

test('refuses a contact that was not invited', async () => {
  const server = createTestServer();
  const invitation = await createTestInvitation(server);

  await expect(
    receiveSignUpCode(server, { ...invitation, contact: 'other@example.com' }),
  ).rejects.toMatchObject({ errorCode: 'contact_mismatch' });
});

test('refuses a resend within 30 seconds', async () => {
  const server = createTestServer();
  const invitation = await createTestInvitation(server);
  await receiveSignUpCode(server, invitation);

  server.clock.advanceBy({ seconds: 29 });

  await expect(receiveSignUpCode(server, invitation)).rejects.toMatchObject({
    errorCode: 'rate_limited',
    details: { reason: 'resend_interval', retryAt: '2027-01-08T17:00:30.000Z' },
  });
});

test('refuses with provider_unavailable when the message cannot be sent', async () => {
  const server = createTestServer({ sms: { sendSms: () => Promise.reject(new Error('Timeout')) } });
  const invitation = await createTestInvitation(server, { contact: '+15145550142' });

  await expect(receiveSignUpCode(server, invitation)).rejects.toMatchObject({
    errorCode: 'provider_unavailable',
  });
});

describe('after five codes', () => {
  let server;
  let invitation;

  beforeEach(async () => {
    server = createTestServer();
    invitation = await createTestInvitation(server);
    for (let index = 0; index < 5; index += 1) {
      await receiveSignUpCode(server, invitation);
      server.clock.advanceBy({ seconds: 30 });
    }
  });

  test('refuses a sixth for the contact, even through another invitation', async () => {
    const otherInvitation = await createTestInvitation(server, { contact: invitation.contact });

    await expect(receiveSignUpCode(server, otherInvitation)).rejects.toMatchObject({
      errorCode: 'rate_limited',
      details: { reason: 'hourly_limit', retryAt: '2027-01-08T18:00:00.000Z' },
    });
  });

  test('sends a sixth one hour after the first', async () => {
    server.clock.setTime('2027-01-08T18:00:00Z');

    await receiveSignUpCode(server, invitation);

    expect(await listMessages(server, invitation.contact)).toHaveLength(6);
  });
});
