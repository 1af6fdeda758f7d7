import { atms } from '@/domain/atms/atm';
import { partnerOffers } from '@/domain/rewards/offer';
import { listDocuments } from '@/functions/src/database/paging';
import { createTestMember, generateEmail } from '@/tests/fixtures/members';
import { createTestAdmin, createTestStaff } from '@/tests/fixtures/staff';
import { createTestServer } from '@/tests/fixtures/testServer';
import { createInProcessClient, runAdminCommand, runImportCommand } from './runAdminCommand';

let server, client;

beforeEach(async () => {
  server = createTestServer();
  client = createInProcessClient(server, await createTestStaff(server, { role: 'operator' }));
});

function listCollection(collection) {
  return listDocuments(server.database.getCollection(collection));
}

function showSettings(staff) {
  return runAdminCommand(createInProcessClient(server, staff), ['show-settings']);
}

test('creates an employer and prints its first payday', async () => {
  const options =
    '--time-zone America/Halifax --frequency weekly --first-period 2027-01-04 --payday-offset 4 --early-access 40';

  const { stdout } = await runAdminCommand(client, [
    'create-employer',
    'Quay Café',
    ...options.split(' '),
  ]);

  expect(stdout).toContain('Created Quay Café, whose first payday is 2027-01-14.');
});

test('ends an agreement', async () => {
  const admin = await createTestAdmin(server);

  await runAdminCommand(client, ['set-agreement', admin.employer.id, 'ended']);

  expect((await showSettings(admin)).stdout).toContain('Agreement: ended');
});

test('grants the admin role for one employer', async () => {
  const { employer } = await createTestAdmin(server);
  const email = generateEmail();

  await runAdminCommand(client, ['grant-role', email, 'employerAdmin', '--employer', employer.id]);

  const { customClaims } = await server.auth.getUserByEmail(email);
  expect(customClaims).toEqual({ role: 'employerAdmin', employerId: employer.id });
});

test('locks out an admin whose role is revoked', async () => {
  const admin = await createTestAdmin(server);

  const { stdout } = await runAdminCommand(client, ['revoke-role', admin.email]);

  expect(stdout).toBe(`${admin.email} no longer has a staff role.`);
  expect(await showSettings(admin)).toMatchObject({ exitCode: 1, stdout: '' });
});

test('imports an offer', async () => {
  await runImportCommand(
    client,
    ['import-offers'],
    [
      'Identifiant;Marque;Catégorie;Taux;ID des marchands;Actif;Icône',
      'marche;Marché du Quai;Épicerie;2,5 %;quai-1 | quai-2;non;Café',
    ],
  );

  expect(await listCollection(partnerOffers)).toMatchObject([
    {
      category: 'groceries',
      ratePct: 2.5,
      merchantIds: ['quai-1', 'quai-2'],
      active: false,
      icon: 'coffee',
    },
  ]);
});

test('imports an ATM', async () => {
  await runImportCommand(
    client,
    ['import-atms'],
    [
      'ID;Nom;Adresse;Ville;Province;Latitude;Longitude',
      'T-1;Northern Store;1 Main St;Iqaluit;Nunavut;63,7467;\u221268,517',
    ],
  );

  expect(await listCollection(atms)).toMatchObject([
    { province: 'NU', lat: 63.7467, lng: -68.517 },
  ]);
});

test('prints what an employer owes', async () => {
  const member = await createTestMember(server, { balanceCents: 12_345 });

  const { stdout } = await runAdminCommand(client, ['reconcile']);

  expect(stdout).toContain(`${member.employerId} │ $123.45`);
});

test('fails the reconciliation for a skipped document', async () => {
  const reference = server.database.firestore.doc('journalEntries/malformed');
  await reference.set({ amountCents: 100 });

  const result = await runAdminCommand(client, ['reconcile']);
  await reference.delete();

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('1 document') });
});
