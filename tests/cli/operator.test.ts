import { randomUUID } from 'node:crypto';
import { atms } from '@/domain/atms/atm';
import { addCalendarDays } from '@/domain/calendar';
import { partnerOffers } from '@/domain/rewards/offer';
import { listDocuments } from '@/functions/src/database/paging';
import { importCsv, runCli } from '@/tests/fixtures/cli';
import { getToday } from '@/tests/fixtures/employers';
import { createTestMember, generateEmail } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createTestAdmin, createTestStaff } from '@/tests/fixtures/staff';

let operator;

beforeEach(async () => {
  operator = await createTestStaff(sharedServer, { role: 'operator' });
});

function listByField(collection, field, value) {
  return listDocuments(sharedServer.database.getCollection(collection).where(field, '==', value));
}

test('creates an employer and prints its first payday', async () => {
  const today = getToday(sharedServer);
  const options = `--time-zone America/Halifax --frequency weekly --first-period ${today} --payday-offset 4 --early-access 40`;

  const { stdout } = await runCli(operator, [
    'create-employer',
    'Quay Café',
    ...options.split(' '),
  ]);

  expect(stdout).toContain(
    `Created Quay Café, whose first payday is ${addCalendarDays(today, 10)}.`,
  );
});

test('ends an agreement', async () => {
  const admin = await createTestAdmin(sharedServer);

  await runCli(operator, ['set-agreement', admin.employer.id, 'ended']);

  expect((await runCli(admin, ['show-settings'])).stdout).toContain('Agreement: ended');
});

test('grants the admin role for one employer', async () => {
  const { employer } = await createTestAdmin(sharedServer);
  const email = generateEmail();

  await runCli(operator, ['grant-role', email, 'employerAdmin', '--employer', employer.id]);

  const { customClaims } = await sharedServer.auth.getUserByEmail(email);
  expect(customClaims).toEqual({ role: 'employerAdmin', employerId: employer.id });
});

test('locks out an admin whose role is revoked', async () => {
  const admin = await createTestAdmin(sharedServer);

  const { stdout } = await runCli(operator, ['revoke-role', admin.email]);

  expect(stdout).toBe(`${admin.email} no longer has a staff role.`);
  expect(await runCli(admin, ['show-settings'])).toMatchObject({ exitCode: 1, stdout: '' });
});

test('imports an offer', async () => {
  const id = randomUUID();

  await importCsv(
    operator,
    ['import-offers'],
    [
      'Identifiant;Marque;Catégorie;Taux;ID des marchands;Actif',
      `${id};${id};Épicerie;2,5 %;${id}-1 | ${id}-2;non`,
    ],
  );

  expect(await listByField(partnerOffers, 'brand', id)).toMatchObject([
    { category: 'groceries', ratePct: 2.5, merchantIds: [`${id}-1`, `${id}-2`], active: false },
  ]);
});

test('imports an ATM', async () => {
  const id = randomUUID();

  await importCsv(
    operator,
    ['import-atms'],
    [
      'ID;Nom;Adresse;Ville;Province;Latitude;Longitude',
      `${id};${id};1 Main St;Iqaluit;Nunavut;63,7467;\u221268,517`,
    ],
  );

  expect(await listByField(atms, 'name', id)).toMatchObject([
    { province: 'NU', lat: 63.7467, lng: -68.517 },
  ]);
});

test('prints what an employer owes', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 12_345 });

  const { stdout } = await runCli(operator, ['reconcile']);

  expect(stdout).toContain(`${member.employerId} │ $123.45`);
});
