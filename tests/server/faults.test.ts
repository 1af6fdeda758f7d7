import { members } from '@/domain/members/member';
import { reconcileLedgerDaily } from '@/functions/src/ledger/reconcileLedgerDaily';
import { postDueCashback } from '@/functions/src/rewards/postDueCashback';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { crashAfterClockReads } from '@/tests/fixtures/faults';
import {
  createTestInvitation,
  receiveSignUpCode,
  submitSignUpCode,
} from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestOffer } from '@/tests/fixtures/offers';
import { recordShift, runPayday, takeAdvance } from '@/tests/fixtures/pay';
import { createCardholder, preparePurchase } from '@/tests/fixtures/purchases';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { createMemberWithETransfer } from '@/tests/fixtures/transfers';
import { creditWallet, getBalanceCents } from '@/tests/fixtures/wallets';

async function listSortedBalances(server, workers) {
  const balances = await Promise.all(workers.map((worker) => getBalanceCents(server, worker)));
  return balances.sort((first, second) => first - second);
}

test.each([
  ['after closing the period', 1, [4_000, 4_000]],
  ['after paying one of two workers', 2, [4_000, 20_000]],
])('completes a settlement that crashed %s', async (_description, readCount, balancesAtCrash) => {
  const server = createTestServer();
  const employer = await createTestEmployer(server);
  const workers = [
    await createTestMember(server, { employer }),
    await createTestMember(server, { employer }),
  ];
  for (const worker of workers) {
    await recordShift(server, worker, { grossCents: 20_000 });
    await takeAdvance(server, worker, 4_000);
  }
  await expect(runPayday(crashAfterClockReads(server, readCount), employer)).rejects.toThrow();
  expect(await listSortedBalances(server, workers)).toEqual(balancesAtCrash);

  await runPayday(server, employer);

  expect(await listSortedBalances(server, workers)).toEqual([20_000, 20_000]);
});

test.each([
  ['before checking the code', 2],
  ['after checking the code', 3],
])('completes a sign-up that crashed %s', async (_description, readCount) => {
  const server = createTestServer();
  const invitation = await createTestInvitation(server);
  const { memberId } = invitation;
  const code = await receiveSignUpCode(server, invitation);
  const crashingServer = crashAfterClockReads(server, readCount);
  await expect(submitSignUpCode(crashingServer, invitation, code)).rejects.toThrow('crashed');
  expect(await server.database.findDocument(members, memberId)).toBeNull();

  await submitSignUpCode(server, invitation, code);

  expect(await getBalanceCents(server, { id: memberId })).toBe(0);
  expect(await server.auth.getUser(memberId)).toMatchObject({ customClaims: { role: 'member' } });
});

test.each([
  ['before the provider call', 1, 0],
  ['between the provider call and its commit', 2, 1],
])(
  'refunds a rejected e-Transfer once when delivery crashed %s',
  async (_description, readCount, callCount) => {
    const sendTransfer = jest.fn().mockResolvedValue({ status: 'failed' });
    const server = createTestServer({ eTransfer: { sendTransfer } });
    const { member } = await createMemberWithETransfer(server);
    await deliverOutbox(crashAfterClockReads(server, readCount));
    expect(sendTransfer).toHaveBeenCalledTimes(callCount);
    expect(await getBalanceCents(server, member)).toBe(75_000);

    server.clock.advanceBy({ minutes: 1 });
    await deliverOutbox(server);

    expect(await getBalanceCents(server, member)).toBe(100_000);
  },
);

test('completes a cash-back run that crashed after one of three purchases', async () => {
  const server = createTestServer();
  const member = await createCardholder(server, { balanceCents: 6_000 });
  const { merchant } = await createTestOffer(server, { ratePct: 5, settlementWindowDays: 0 });
  for (let index = 0; index < 3; index += 1) {
    await preparePurchase(server, member.card, merchant).capture(2_000);
  }
  await postDueCashback(crashAfterClockReads(server, 2));
  expect(await getBalanceCents(server, member)).toBe(100);

  await postDueCashback(server);

  expect(await getBalanceCents(server, member)).toBe(300);
});

describe('a reconciliation of three pages', () => {
  const pageSize = 1;
  let server, workers;

  beforeEach(async () => {
    server = createTestServer();
    const employer = await createTestEmployer(server);
    workers = await Promise.all(
      [100, 200, 400].map((balanceCents) => createTestMember(server, { employer, balanceCents })),
    );
  });

  async function crashAfterPages(pageCount) {
    // The job reads the clock for its deadline, for the start of the run, and once per page.
    const crashingServer = crashAfterClockReads(server, 2 + pageCount);
    await expect(reconcileLedgerDaily(crashingServer, pageSize)).rejects.toThrow('crashed');
    server.logger.info.mockClear();
  }

  test.each([0, 1, 2])('completes after a crash with %i saved', async (pageCount) => {
    await crashAfterPages(pageCount);

    await reconcileLedgerDaily(server, pageSize);

    expect(server.logger.info.mock.calls).toMatchObject([
      ['Reconciled the ledger', { walletCount: 3, mismatchCount: 0, walletTotalCents: 700 }],
      ['Employer account total', { owedCents: 700 }],
    ]);
  });

  test('reads only the unsaved page when it resumes a day later', async () => {
    await crashAfterPages(2);
    for (const worker of workers) await creditWallet(server, worker, 1);
    server.clock.advanceBy({ hours: 24 });

    await reconcileLedgerDaily(server, pageSize);

    expect(server.logger.info).toHaveBeenCalledWith(
      'Reconciled the ledger',
      expect.objectContaining({ mismatchCount: 0, walletTotalCents: 701 }),
    );
  });
});
