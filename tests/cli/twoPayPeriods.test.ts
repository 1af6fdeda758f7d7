import { addCalendarDays } from '@/domain/calendar';
import { verifyInvitedWorker } from '@/tests/fixtures/invitations';
import { generateEmail } from '@/tests/fixtures/members';
import { takeAdvance } from '@/tests/fixtures/pay';
import { createTestAdmin, createTestStaff } from '@/tests/fixtures/staff';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import {
  createInProcessClient,
  exportReportRows,
  runAdminCommand,
  runImportCommand,
} from './runAdminCommand';

const FIRST_START = '2026-12-28';
const SECOND_START = '2027-01-04';
const contacts = Array.from({ length: 25 }, generateEmail);

let server, admin, client, workers;
let firstReport, secondReport, balances, reconciliation;

/** Runs a command, on a file of `lines` if given, and returns its output. */
async function runSuccessfully(cliArguments, lines) {
  const result = await (lines
    ? runImportCommand(client, cliArguments, lines)
    : runAdminCommand(client, cliArguments));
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
      return verifyInvitedWorker(server, {
        contact,
        invitationCode,
        memberId,
        employer: admin.employer,
      });
    }),
  );
}

async function runFirstPeriod() {
  await importShifts(buildTimesheet(FIRST_START));
  await importShifts([`${FIRST_START}/0,${contacts[0]},${FIRST_START},3,60.00`]);
  await runSuccessfully(
    ['send-deposits', '--kind', 'tip', '--yes'],
    ['Email,Date,Tips', ...contacts.map((contact) => `${contact},${FIRST_START},12.50`)],
  );

  await takeAdvance(server, workers[1], 15_000);
  await takeAdvance(server, workers[2], 10_000);

  server.clock.setTime('2027-01-07T17:00:00Z');
  const netPayLines = contacts.map(
    (contact, index) => `${contact};${index === 1 ? 100 : 250 + index},00 $`,
  );
  await runSuccessfully(
    ['submit-net-pay', '--period', FIRST_START, '--yes'],
    ['\uFEFFRegistre de paie;', ';', 'Courriel;Paie nette', ...netPayLines],
  );
  await runSuccessfully(['settle', '--period', FIRST_START, '--yes']);
}

async function runSecondPeriod() {
  const lateShift = `late,${contacts[3]},${addCalendarDays(FIRST_START, 5)},4,80.00`;
  await importShifts([...buildTimesheet(SECOND_START), lateShift]);

  await takeAdvance(server, workers[4], 15_000);
  await runSuccessfully(['offboard', contacts[4]]);

  server.clock.setTime('2027-01-14T17:00:00Z');
  await runSuccessfully(
    ['submit-net-pay', '--period', SECOND_START, '--yes'],
    ['Email,Net pay', `${contacts[4]},120.00`],
  );
  await runSuccessfully(['settle', '--period', SECOND_START, '--yes']);
}

function sumColumnCents(report, header) {
  return report.reduce((total, row) => total + Number(row[header].replace('.', '')), 0);
}

// The test server closes after the first test, so every result is read here.
beforeAll(async () => {
  server = createTestServer({ time: '2026-12-31T17:00:00Z' });
  admin = await createTestAdmin(server, {
    payFrequency: 'weekly',
    openPeriodStart: FIRST_START,
  });
  client = createInProcessClient(server, admin);
  const operator = await createTestStaff(server, { role: 'operator' });

  workers = await inviteAndSignUpWorkers();
  await runFirstPeriod();
  await runSecondPeriod();

  firstReport = await exportReportRows(client, '--period', FIRST_START);
  secondReport = await exportReportRows(client, '--period', SECOND_START);
  balances = await Promise.all(workers.map((worker) => getBalanceCents(server, worker)));
  reconciliation = await runAdminCommand(createInProcessClient(server, operator), ['reconcile']);
});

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

test('credits the wallets with both paydays, the advances and the tips', () => {
  expect(balances.reduce((total, cents) => total + cents)).toBe(
    619_900 + 813_600 + 40_000 + 31_250,
  );
});

test('leaves every wallet equal to its journal and history', () => {
  expect(reconciliation.stdout).toContain('Mismatches: 0');
});
