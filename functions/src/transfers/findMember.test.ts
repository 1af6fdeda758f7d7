import { members } from '@/domain/members/member';
import { createTestMember, setMemberStatus } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { createSenderAndRecipient } from '@/tests/fixtures/transfers';
import { findMember } from './findMember';

async function exhaustLookupLimit(server, sender, contact) {
  for (let index = 0; index < 30; index += 1) await findMember(server, sender.caller, { contact });
}

test('returns only the member ID, first name and last initial', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);

  expect(await findMember(server, sender.caller, { contact: recipient.contact })).toEqual({
    memberId: recipient.id,
    displayName: 'Daniel O.',
  });
});

test('refuses an unknown contact', async () => {
  const server = createTestServer();
  const sender = await createTestMember(server);

  await expect(
    findMember(server, sender.caller, { contact: 'nobody@example.com' }),
  ).rejects.toMatchObject({ errorCode: 'member_not_found' });
});

test('refuses an offboarded member like an unknown contact', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  await setMemberStatus(server, recipient, 'offboarded');

  await expect(
    findMember(server, sender.caller, { contact: recipient.contact }),
  ).rejects.toMatchObject({ errorCode: 'member_not_found' });
});

test('refuses a revoked session', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  const sessionsRevokedAt = new Date('2027-01-08T17:01:00Z');
  await server.database.getRef(members, sender.id).update({ sessionsRevokedAt });

  await expect(
    findMember(server, sender.caller, { contact: recipient.contact }),
  ).rejects.toMatchObject({ errorCode: 'unauthenticated' });
});

test('does not count the look-ups of a revoked session', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  const request = { contact: recipient.contact };
  const sessionsRevokedAt = new Date('2027-01-08T16:00:00Z');
  await server.database.getRef(members, sender.id).update({ sessionsRevokedAt });
  const revokedCaller = { ...sender.caller, authenticatedAt: new Date('2027-01-08T15:00:00Z') };
  for (let index = 0; index < 30; index += 1) {
    await expect(findMember(server, revokedCaller, request)).rejects.toThrow();
  }

  expect(await findMember(server, sender.caller, request)).toMatchObject({
    memberId: recipient.id,
  });
});

test('does not tell a closed account that a contact is unknown', async () => {
  const server = createTestServer();
  const sender = await createTestMember(server);
  await setMemberStatus(server, sender, 'closed');

  await expect(
    findMember(server, sender.caller, { contact: 'nobody@example.com' }),
  ).rejects.toMatchObject({ errorCode: 'unauthenticated' });
});

test('refuses the 31st look-up of an hour', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  await exhaustLookupLimit(server, sender, recipient.contact);

  await expect(
    findMember(server, sender.caller, { contact: recipient.contact }),
  ).rejects.toMatchObject({
    errorCode: 'rate_limited',
    details: { retryAt: '2027-01-08T18:00:00.000Z' },
  });
});

test('limits each caller separately', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  await exhaustLookupLimit(server, sender, recipient.contact);

  const response = await findMember(server, recipient.caller, { contact: sender.contact });

  expect(response.displayName).toBe('Maya T.');
});
