import { createTestMember } from '@/tests/fixtures/members';
import {
  createTestWorker,
  recordShift,
  runPayday,
  submitMemberNetPay,
  takeAdvance,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getPayrollReport } from './getPayrollReport';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server, { requiresNetPay: true });
  await recordShift(server, member, { grossCents: 20_000 });
  await takeAdvance(server, member, 4_000);
});

function getReport(payPeriodStart = '2026-12-28') {
  return getPayrollReport(server, member.employer.admin, { payPeriodStart });
}

test('shows what is due before settlement', async () => {
  await submitMemberNetPay(server, member, 17_000);

  expect(await getReport()).toEqual({
    period: { startDate: '2026-12-28', endDate: '2027-01-10', payday: '2027-01-15' },
    members: [
      {
        memberId: member.id,
        displayName: 'Maya Tremblay',
        contact: member.contact,
        status: 'open',
        grossCents: 20_000,
        netPayCents: 17_000,
        advancedCents: 4_000,
        carriedInCents: 0,
        creditedCents: 0,
        carryoverCents: 0,
        unrecoveredCents: 0,
        dueCents: 13_000,
        isNetPayMissing: false,
      },
    ],
  });
});

test.each([
  [17_000, { creditedCents: 13_000, carryoverCents: 0 }],
  [3_000, { creditedCents: 0, carryoverCents: 1_000 }],
])('shows the result of settling a net pay of %i cents', async (netPayCents, expected) => {
  await submitMemberNetPay(server, member, netPayCents);
  await runPayday(server, member.employer);

  expect((await getReport()).members).toMatchObject([
    { status: 'settled', dueCents: 0, ...expected },
  ]);
});

test('marks a worker whose net pay is missing', async () => {
  expect((await getReport()).members).toMatchObject([{ netPayCents: null, isNetPayMissing: true }]);
});

test("lists only the employer's own workers, in alphabetical order", async () => {
  const { employer } = member;
  await recordShift(server, await createTestMember(server, { employer, displayName: 'Émile Roy' }));
  await recordShift(server, await createTestMember(server, { displayName: 'Ana Other' }));

  expect((await getReport()).members).toMatchObject([
    { displayName: 'Émile Roy' },
    { displayName: 'Maya Tremblay' },
  ]);
});

test('has no rows for a period without activity', async () => {
  expect((await getReport('2026-12-14')).members).toEqual([]);
});

test('refuses a date on which no period starts', async () => {
  await expect(getReport('2027-01-01')).rejects.toMatchObject({ errorCode: 'pay_period_invalid' });
});
