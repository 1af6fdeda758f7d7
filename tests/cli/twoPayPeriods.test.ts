import { subDays } from 'date-fns/subDays';
import { addCalendarDays } from '@/domain/calendar';
import { exportReport, importCsv, runCli } from '@/tests/fixtures/cli';
import { verifyInvitedWorker } from '@/tests/fixtures/invitations';
import { generateEmail } from '@/tests/fixtures/members';
import { takeAdvance } from '@/tests/fixtures/pay';
import { getSharedServerAt, sharedServer } from '@/tests/fixtures/sharedServer';
import { createTestAdmin } from '@/tests/fixtures/staff';
import { getToday } from '@/tests/fixtures/employers';
import { getBalanceCents, listWalletMismatches } from '@/tests/fixtures/wallets';

const SCENARIO_TIMEOUT_MS = 300_000;
const firstStart = addCalendarDays(getToday(sharedServer), -10);
const secondStart = addCalendarDays(firstStart, 7);
const contacts = Array.from({ length: 25 }, generateEmail);

let admin, workers, firstReport, secondReport;

/** Runs a command, on a file of `lines` if given, and returns its output. */
async function runSuccessfully(cliArguments, lines) {
  const result = await (lines
    ? importCsv(admin, cliArguments, lines)
    : runCli(admin, cliArguments));
  if (result.exitCode !== 0) throw new Error(`${cliArguments[0]} failed: ${result.stderr}`);
  return result.stdout;
}

function importShifts(lines) {
  return runSuccessfully(['import-shifts'], ['Shift ID,Email,Date,Hours,Gross pay', ...lines]);
}

/** Worker N works three shifts of $100.25 + $N, so the 25 workers earn $8,418.75. */
function buildTimesheet(periodStart) {
  return contacts.flatMap((contact, index) =>
    [0, 1, 2].map((dayIndex) => {
      const date = addCalendarDays(periodStart, dayIndex);
      return `${date}/${index},${contact},${date},5:30,$${100 + index}.25`;
    }),
  );
}

async function inviteAndSignUpWorkers() {
  const output = await runSuccessfully(
    ['invite-workers'],
    [
      'Name,Email',
      ...contacts.map((contact, index) => `Worker ${String(index).padStart(2, '0')},${contact}`),
    ],
  );
  return Promise.all(
    contacts.map((contact) => {
      const [, invitationCode, memberId] = new RegExp(`${contact} +│ (\\S+) +│ (\\S+)`).exec(
        output,
      );
      return verifyInvitedWorker(sharedServer, {
        contact,
        invitationCode,
        memberId,
        employer: admin.employer,
      });
    }),
  );
}

async function runFirstPeriod() {
  await importShifts(buildTimesheet(firstStart));
  await importShifts([`${firstStart}/0,${contacts[0]},${firstStart},3,60.00`]);
  await runSuccessfully(
    ['send-deposits', '--kind', 'tip', '--yes'],
    ['Email,Date,Tips', ...contacts.map((contact) => `${contact},${firstStart},12.50`)],
  );

  const serverInFirstPeriod = getSharedServerAt(subDays(new Date(), 7));
  await takeAdvance(serverInFirstPeriod, workers[1], 15_000);
  await takeAdvance(serverInFirstPeriod, workers[2], 10_000);

  const netPayLines = contacts.map(
    (contact, index) => `${contact};${index === 1 ? 100 : 250 + index},00 $`,
  );
  await runSuccessfully(
    ['submit-net-pay', '--period', firstStart, '--yes'],
    ['\uFEFFRegistre de paie;', ';', 'Courriel;Paie nette', ...netPayLines],
  );
  await runSuccessfully(['settle', '--period', firstStart, '--yes']);
}

async function runSecondPeriod() {
  const lateShift = `late,${contacts[3]},${addCalendarDays(firstStart, 5)},4,80.00`;
  await importShifts([...buildTimesheet(secondStart), lateShift]);

  await takeAdvance(sharedServer, workers[4], 15_000);
  await runSuccessfully(['offboard', contacts[4]]);
  await runSuccessfully(
    ['submit-net-pay', '--period', secondStart, '--yes'],
    ['Email,Net pay', `${contacts[4]},120.00`],
  );
  await runSuccessfully(['settle', '--period', secondStart, '--yes']);
}

function sumColumnCents(report, header) {
  return report.reduce((total, row) => total + Number(row[header].replace('.', '')), 0);
}

beforeAll(async () => {
  admin = await createTestAdmin(sharedServer, {
    payFrequency: 'weekly',
    openPeriodStart: firstStart,
    paydayOffsetDays: 14,
  });
  workers = await inviteAndSignUpWorkers();
  await runFirstPeriod();
  await runSecondPeriod();
  firstReport = await exportReport(admin, firstStart);
  secondReport = await exportReport(admin, secondStart);
}, SCENARIO_TIMEOUT_MS);

test('settles all 25 workers in both periods', () => {
  expect([...firstReport, ...secondReport].map((row) => row.Status)).toEqual(
    Array(50).fill('settled'),
  );
});

test.each([
  ['Gross pay', 841_875 - 10_025 + 6_000, 841_875 + 8_000],
  ['Net pay', 639_900, 12_000],
  ['Advances', 25_000, 15_000],
  ['Carried in', 0, 5_000],
  ['Paid', 619_900, 813_600],
  ['Carried over', 5_000, 0],
  ['Unrecovered', 0, 3_000],
])('totals "%s" at %d cents, then %d cents', (header, firstCents, secondCents) => {
  expect(sumColumnCents(firstReport, header)).toBe(firstCents);
  expect(sumColumnCents(secondReport, header)).toBe(secondCents);
});

test('counts a corrected shift at its new amount', () => {
  expect(firstReport[0]['Gross pay']).toBe('260.50');
});

test('carries advances above net pay into the next period', () => {
  expect(firstReport[1]).toMatchObject({ Paid: '0.00', 'Carried over': '50.00' });
  expect(secondReport[1]).toMatchObject({ 'Gross pay': '303.75', Paid: '253.75' });
});

test('pays net pay minus advances', () => {
  expect(firstReport[2]).toMatchObject({ 'Net pay': '252.00', Advances: '100.00', Paid: '152.00' });
});

test('pays a late shift on the next payday', () => {
  expect(firstReport[3]['Gross pay']).toBe('309.75');
  expect(secondReport[3].Paid).toBe('389.75');
});

test('leaves what an offboarded worker owes with the employer', () => {
  expect(secondReport[4]).toMatchObject({
    Paid: '0.00',
    'Carried over': '0.00',
    Unrecovered: '30.00',
  });
});

test('credits the wallets with both paydays, the advances and the tips', async () => {
  const balances = await Promise.all(
    workers.map((worker) => getBalanceCents(sharedServer, worker)),
  );

  expect(balances.reduce((total, cents) => total + cents)).toBe(
    619_900 + 813_600 + 40_000 + 31_250,
  );
});

test('leaves every wallet equal to its journal and history', async () => {
  const memberIds = workers.map(({ id }) => id);

  expect(await listWalletMismatches(sharedServer, memberIds)).toEqual([]);
});
