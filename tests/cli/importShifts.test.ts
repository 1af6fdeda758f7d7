import { createTestMember } from '@/tests/fixtures/members';
import { findPayPeriod, recordShift, submitMemberNetPay } from '@/tests/fixtures/pay';
import { createAdminAndWorker } from '@/tests/fixtures/staff';
import { createTestServer } from '@/tests/fixtures/testServer';
import { createInProcessClient, runImportCommand } from './runAdminCommand';

let server, admin, worker, client;

beforeEach(async () => {
  server = createTestServer();
  ({ admin, worker } = await createAdminAndWorker(server));
  client = createInProcessClient(server, admin);
});

function importWithIds(lines, ...options) {
  return runImportCommand(
    client,
    ['import-shifts', ...options],
    ['ID,Contact,Date,Hours,Gross', ...lines],
  );
}

function importWithoutId(dollars, ...options) {
  const lines = ['Contact,Date,Hours,Gross', `${worker.contact},2027-01-08,8,${dollars}`];
  return runImportCommand(client, ['import-shifts', ...options], lines);
}

async function getGrossCents() {
  return (await findPayPeriod(server, worker))?.approvedGrossCents ?? 0;
}

test('changes nothing when a file is imported again', async () => {
  await importWithoutId(160);

  const { stdout } = await importWithoutId(160, '--yes');

  expect(stdout).toContain('Shifts: 0 new, 0 updated, 1 unchanged.');
  expect(await getGrossCents()).toBe(16_000);
});

test('warns about a shift that the submitted net pay does not include', async () => {
  await submitMemberNetPay(server, worker, 12_000);

  const { stdout } = await importWithoutId(160);

  expect(stdout).toContain(
    `Line 2: The net pay of ${worker.contact} does not include this change.`,
  );
});

test('records the good rows, and reports each bad one by line and cause', async () => {
  const otherEmployersWorker = await createTestMember(server);

  const { exitCode, stderr } = await importWithIds([
    `A,${worker.contact},03/04/2026,8,160`,
    `B,${worker.contact},2027-01-08,8,160`,
    `C,${worker.contact},2027-01-09,8,160`,
    `D,${otherEmployersWorker.contact},2027-01-08,8,160`,
  ]);

  expect(exitCode).toBe(1);
  expect(stderr).toContain('Line 2: Date is "03/04/2026". It could be Apr 3 or Mar 4.');
  expect(stderr).toContain('Line 4: The date is in the future.');
  expect(stderr).toContain('Line 5: No member was found.');
  expect(await getGrossCents()).toBe(16_000);
});

test('sends nothing with --dry-run', async () => {
  const { stdout } = await importWithoutId(160, '--dry-run');

  expect(stdout).toContain('Read 1 shift, $160.00 gross.');
  expect(await getGrossCents()).toBe(0);
});

test('prints what a correction replaced', async () => {
  await recordShift(server, worker, { externalId: 'A', date: '2027-01-08', grossCents: 20_000 });

  const { stdout } = await importWithIds([`A,${worker.contact},2027-01-08,6,150`]);

  expect(stdout).toContain(
    `Line 2: Corrected ${worker.contact} from $200.00 on 2027-01-08 to $150.00`,
  );
});

test('keeps a shift whose ID is reused on another date', async () => {
  await recordShift(server, worker, { externalId: '1', date: '2027-01-07', grossCents: 20_000 });

  const { stderr } = await importWithIds([`1,${worker.contact},2027-01-08,4,80`]);

  expect(stderr).toContain('Line 2: A shift of another worker or date has this Shift ID.');
  expect(await getGrossCents()).toBe(20_000);
});

test('keeps a shift with no ID when another file has a second one that day', async () => {
  await importWithoutId(160);

  const { stderr } = await importWithoutId(40);

  expect(stderr).toContain('Line 2: This worker already has a different amount on this date.');
  expect(await getGrossCents()).toBe(16_000);
});

test('replaces a shift with no ID with --correct', async () => {
  await importWithoutId(160);

  await importWithoutId(200, '--correct');

  expect(await getGrossCents()).toBe(20_000);
});
