import { cards } from '@/domain/card/card';
import { members } from '@/domain/members/member';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { inviteTestWorker, submitInvitationCode } from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { listMessages } from '@/tests/fixtures/messages';
import { endAgreement, offboardWorker } from '@/tests/fixtures/pay';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { assignRole } from '../members/assignRole';
import { inviteWorkers } from './inviteWorkers';

let server;
let employer;

beforeEach(async () => {
  server = createTestServer();
  employer = await createTestEmployer(server);
});

function inviteContact(contact, fields) {
  return inviteTestWorker(server, employer, { contact, ...fields });
}

test('returns a code of two groups of five unambiguous characters', async () => {
  const { invitationCode } = await inviteContact('maya@example.com');

  expect(invitationCode).toMatch(/^[2-9A-HJKMNP-TV-Z]{5}-[2-9A-HJKMNP-TV-Z]{5}$/);
});

test('sends a text message with the link to the normalized phone number', async () => {
  const { invitationCode } = await inviteContact('(514) 555-0142');

  await deliverOutbox(server);

  expect(await listMessages(server, '+15145550142')).toMatchObject([
    { channel: 'sms', body: expect.stringContaining(`sunup://welcome?code=${invitationCode}`) },
  ]);
});

test("sends an email with the code in the worker's language", async () => {
  const { invitationCode } = await inviteContact('Sophie@Example.com', { language: 'fr' });

  await deliverOutbox(server);

  expect(await listMessages(server, 'sophie@example.com')).toMatchObject([
    {
      channel: 'email',
      subject: 'Harbour & Pine vous invite à utiliser Sunup',
      body: expect.stringContaining(`Votre code d’invitation est ${invitationCode}.`),
    },
  ]);
});

test('orders a card for the reserved member ID', async () => {
  const { memberId } = await inviteContact('maya@example.com');

  await deliverOutbox(server);

  expect(await listMemberDocuments(server, cards, { id: memberId })).toMatchObject([
    { status: 'inactive', walletId: memberId, last4: expect.stringMatching(/^\d{4}$/) },
  ]);
});

test('refuses a bad row without stopping the others', async () => {
  const { results } = await inviteWorkers(server, employer.admin, {
    workers: [
      { contact: '555', displayName: 'Daniel Okafor' },
      { contact: 'maya@example.com', displayName: 'Maya Tremblay' },
    ],
  });

  expect(results).toMatchObject([{ ok: false, errorCode: 'invalid_request' }, { ok: true }]);
});

test('refuses an employer whose agreement has ended', async () => {
  await endAgreement(server, employer);

  expect(await inviteContact('maya@example.com')).toMatchObject({
    errorCode: 'agreement_inactive',
  });
});

describe('a contact that is already invited', () => {
  test('keeps the member ID and the card', async () => {
    const { memberId } = await inviteContact('514-555-0142');

    expect(await inviteContact('+1 514 555 0142')).toMatchObject({ ok: true, memberId });
    expect(await listMemberDocuments(server, cards, { id: memberId })).toHaveLength(1);
  });

  test('expires the previous code', async () => {
    const firstInvitation = await inviteContact('maya@example.com');

    await inviteContact('maya@example.com');

    await expect(submitInvitationCode(server, firstInvitation)).rejects.toMatchObject({
      errorCode: 'invitation_expired',
    });
  });

  test("keeps another employer's invitation valid", async () => {
    const otherEmployer = await createTestEmployer(server, { name: 'Café Lumière' });
    const otherInvitation = await inviteTestWorker(server, otherEmployer, {
      contact: 'maya@example.com',
    });

    await inviteContact('maya@example.com');

    expect(await submitInvitationCode(server, otherInvitation)).toMatchObject({
      employerName: 'Café Lumière',
    });
  });
});

describe('a contact that has an account', () => {
  test("reactivates the employer's offboarded member", async () => {
    const member = await createTestMember(server, { employer });
    await offboardWorker(server, member);

    const result = await inviteContact(member.contact);

    expect(result).toEqual({ ok: true, memberId: member.id, invitationCode: null });
    expect(await server.database.getDocument(members, member.id)).toMatchObject({
      status: 'active',
    });
  });

  test('tells a reactivated member in the language that they chose', async () => {
    const member = await createTestMember(server, { employer, language: 'fr' });
    await offboardWorker(server, member);

    await inviteContact(member.contact, { language: 'en' });
    await deliverOutbox(server);

    expect(await listMessages(server, member.contact)).toMatchObject([
      { subject: 'Bon retour sur Sunup' },
    ]);
  });

  test("refuses the employer's active member", async () => {
    const member = await createTestMember(server, { employer });

    expect(await inviteContact(member.contact)).toMatchObject({ errorCode: 'contact_in_use' });
  });

  test("refuses another employer's offboarded member", async () => {
    const member = await createTestMember(server);
    await offboardWorker(server, member);

    expect(await inviteContact(member.contact)).toMatchObject({ errorCode: 'contact_in_use' });
  });

  test('refuses a staff user', async () => {
    const { uid } = await server.auth.createUser({ email: 'agent@example.com' });
    await assignRole(server.auth, uid, { role: 'support' });

    expect(await inviteContact('agent@example.com')).toMatchObject({ errorCode: 'contact_in_use' });
  });
});

describe('a repeated row of a reactivated member', () => {
  let member;

  beforeEach(async () => {
    member = await createTestMember(server, { employer });
    await offboardWorker(server, member);
    await inviteContact(member.contact);
  });

  test('gets the first result within 24 hours', async () => {
    server.clock.advanceBy({ hours: 23, minutes: 59 });

    expect(await inviteContact(member.contact)).toEqual({
      ok: true,
      memberId: member.id,
      invitationCode: null,
    });
  });

  test('sends no second message', async () => {
    await inviteContact(member.contact);
    await deliverOutbox(server);

    expect(await listMessages(server, member.contact)).toHaveLength(1);
  });

  test('is refused after 24 hours', async () => {
    server.clock.advanceBy({ hours: 24 });

    expect(await inviteContact(member.contact)).toMatchObject({ errorCode: 'contact_in_use' });
  });

  test('is refused for another employer', async () => {
    const otherEmployer = await createTestEmployer(server);

    const result = await inviteTestWorker(server, otherEmployer, { contact: member.contact });

    expect(result).toMatchObject({ errorCode: 'contact_in_use' });
  });

  test('reactivates the member after a second offboarding', async () => {
    await offboardWorker(server, member);

    await inviteContact(member.contact);

    expect(await server.database.getDocument(members, member.id)).toMatchObject({
      status: 'active',
    });
  });
});
