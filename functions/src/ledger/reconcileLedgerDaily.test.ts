import { createTestMember, setMemberStatus } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { sendToMember } from '@/tests/fixtures/transfers';
import { commitPurchaseRow } from '@/tests/fixtures/wallets';
import { reconcileLedgerDaily } from './reconcileLedgerDaily';

const PAGE_SIZE = 1;

let server, member, colleague;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server, { balanceCents: 5_000 });
  colleague = await createTestMember(server, { employer: member.employer, balanceCents: 700 });
});

function listLogEntries(expectedMessage) {
  return server.logger.info.mock.calls
    .filter(([message]) => message === expectedMessage)
    .map(([, fields]) => fields);
}

/** Invokes the job with a clock that advances by the whole time budget at every read. */
function reconcileWithSlowPages() {
  function getCurrentTime() {
    server.clock.advanceBy({ minutes: 20 });
    return server.clock.getCurrentTime();
  }
  return reconcileLedgerDaily({ ...server, clock: { getCurrentTime } }, PAGE_SIZE);
}

test('logs the totals of all pages', async () => {
  await commitPurchaseRow(server, member, { amountCents: -5_200 }, { allowShortfall: true });

  await reconcileLedgerDaily(server, PAGE_SIZE);

  expect(listLogEntries('Reconciled the ledger')).toEqual([
    {
      walletCount: 2,
      mismatchCount: 0,
      skippedDocumentCount: 0,
      walletTotalCents: 700,
      shortfallTotalCents: 200,
    },
  ]);
});

test('logs what an employer owes across pages', async () => {
  await reconcileLedgerDaily(server, PAGE_SIZE);

  expect(listLogEntries('Employer account total')).toEqual([
    { employerId: member.employerId, name: 'Harbour & Pine', owedCents: 5_700 },
  ]);
});

test('logs a closed account that holds money', async () => {
  await setMemberStatus(server, member, 'closed');

  await reconcileLedgerDaily(server, PAGE_SIZE);

  expect(listLogEntries('Closed account needs a payout')).toEqual([
    { memberId: member.id, balanceCents: 5_000 },
  ]);
});

test('does not run again before midnight in Toronto', async () => {
  await reconcileLedgerDaily(server, PAGE_SIZE);
  server.clock.advanceBy({ hours: 11, minutes: 59 });

  await reconcileLedgerDaily(server, PAGE_SIZE);

  expect(listLogEntries('Reconciled the ledger')).toHaveLength(1);
});

test('starts from zero on the next day', async () => {
  await reconcileLedgerDaily(server, PAGE_SIZE);
  server.clock.advanceBy({ hours: 12 });

  await reconcileLedgerDaily(server, PAGE_SIZE);

  expect(listLogEntries('Reconciled the ledger')).toMatchObject([
    { walletTotalCents: 5_700 },
    { walletTotalCents: 5_700 },
  ]);
});

test('counts each wallet once when two invocations overlap', async () => {
  await Promise.all([
    reconcileLedgerDaily(server, PAGE_SIZE),
    reconcileLedgerDaily(server, PAGE_SIZE),
  ]);

  const totals = listLogEntries('Reconciled the ledger').map((entry) => entry.walletTotalCents);
  expect(new Set(totals)).toEqual(new Set([5_700]));
});

test('starts no page after 20 minutes', async () => {
  await reconcileWithSlowPages();

  expect(listLogEntries('Reconciled the ledger')).toEqual([]);
});

test('resumes a run that exceeded the time budget', async () => {
  await reconcileWithSlowPages();

  await reconcileWithSlowPages();

  expect(listLogEntries('Reconciled the ledger')).toMatchObject([{ walletCount: 2 }]);
});

test('counts a member transfer between two pages once', async () => {
  await reconcileWithSlowPages();
  await sendToMember(server, member, colleague, { amountCents: 2_000 });

  await reconcileLedgerDaily(server, PAGE_SIZE);

  expect(listLogEntries('Reconciled the ledger')).toMatchObject([{ walletTotalCents: 5_700 }]);
});
