import { randomUUID } from 'node:crypto';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { listMessages } from '@/tests/fixtures/messages';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { sendSupportEmail } from './sendSupportEmail';

let server;

beforeEach(() => {
  server = createTestServer();
});

function submitEmail(member, fields) {
  return sendSupportEmail(server, member.caller, {
    idempotencyKey: randomUUID(),
    subject: 'Missing shift',
    body: 'My Tuesday shift is not in the app.',
    ...fields,
  });
}

async function submitEmails(member, emailCount) {
  for (let index = 0; index < emailCount; index += 1) await submitEmail(member);
}

async function deliverAndListEmails() {
  await deliverOutbox(server);
  return listMessages(server, 'support@sunup.example');
}

test('sends the text of the member to the support inbox, with their identity', async () => {
  const member = await createTestMember(server);

  await submitEmail(member);

  const [email] = await deliverAndListEmails();
  expect(email.body.split('\n')).toEqual([
    `Member ID: ${member.id}`,
    'Name: Maya Tremblay',
    `Contact: ${member.contact}`,
    'Language: en',
    'Reply address: verified at sign-up',
    '',
    'Missing shift',
    '',
    'My Tuesday shift is not in the app.',
  ]);
});

test('keeps the name and the subject of the member out of the headers', async () => {
  const member = await createTestMember(server, { displayName: 'Maya <other@example.com>' });

  const { reference } = await submitEmail(member, { subject: 'Bcc: other@example.com' });

  expect(await deliverAndListEmails()).toMatchObject([
    { subject: `Sunup support request ${reference}`, replyTo: { name: 'Sunup member' } },
  ]);
});

test('directs the reply to an email member to the address of their account', async () => {
  const member = await createTestMember(server);

  await submitEmail(member, { replyToEmail: 'other@example.com' });

  expect(await deliverAndListEmails()).toMatchObject([{ replyTo: { address: member.email } }]);
});

test('directs the reply to a phone member to the address that they supplied', async () => {
  const member = await createTestMember(server, { contact: generatePhoneNumber() });

  await submitEmail(member, { replyToEmail: 'daniel@example.com' });

  expect(await deliverAndListEmails()).toMatchObject([
    { replyTo: { address: 'daniel@example.com' }, body: expect.stringContaining('not verified') },
  ]);
});

test('refuses a phone member without a reply address', async () => {
  const member = await createTestMember(server, { contact: generatePhoneNumber() });

  await expect(submitEmail(member)).rejects.toMatchObject({ errorCode: 'invalid_request' });
});

test('sends one email for a repeated idempotency key', async () => {
  const member = await createTestMember(server);
  const idempotencyKey = randomUUID();

  await submitEmail(member, { idempotencyKey });
  await submitEmail(member, { idempotencyKey });

  expect(await deliverAndListEmails()).toHaveLength(1);
});

test('delivers the email after the SMTP server recovers', async () => {
  jest.spyOn(server.email, 'sendEmail').mockRejectedValueOnce(new Error('Connection timeout'));
  await submitEmail(await createTestMember(server));
  await deliverOutbox(server);

  server.clock.advanceBy({ minutes: 1 });

  expect(await deliverAndListEmails()).toHaveLength(1);
});

test('refuses the sixth email of an hour', async () => {
  const member = await createTestMember(server);
  await submitEmails(member, 5);

  await expect(submitEmail(member)).rejects.toMatchObject({
    errorCode: 'rate_limited',
    details: { retryAt: '2027-01-08T18:00:00.000Z' },
  });
});

test('accepts a sixth email after an hour', async () => {
  const member = await createTestMember(server);
  await submitEmails(member, 5);
  server.clock.advanceBy({ hours: 1 });

  await submitEmail(member);

  expect(await deliverAndListEmails()).toHaveLength(6);
});

test('answers a replay of the email that reached the limit', async () => {
  const member = await createTestMember(server);
  const idempotencyKey = randomUUID();
  await submitEmails(member, 4);
  const { reference } = await submitEmail(member, { idempotencyKey });

  expect(await submitEmail(member, { idempotencyKey })).toMatchObject({ reference });
});
