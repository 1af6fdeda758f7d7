import { FieldValue } from 'firebase-admin/firestore';
import { wallets } from '@/domain/ledger/wallet';
import { transactions } from '@/domain/transactions/transaction';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember, setMemberStatus } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { sendToMember } from '@/tests/fixtures/transfers';
import { commitPurchaseRow, creditWallet, listWalletMismatches } from '@/tests/fixtures/wallets';
import { journalEntries } from './journal';
import { reconcileLedger } from './reconcileLedger';
import { reconcileLedgerDaily } from './reconcileLedgerDaily';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server, { balanceCents: 5_000 });
});

function postPurchase(amountCents, status = 'posted') {
  return commitPurchaseRow(server, member, { status, amountCents }, { allowShortfall: true });
}

/** Runs `operation` while the member's only document in `collection` is corrupt, then restores it. */
async function runWithCorruption(collection, corruptDocument, operation = reconcileLedger) {
  const [document] = await listMemberDocuments(server, collection, member);
  const reference = server.database.getRef(collection, document.id);
  await corruptDocument(reference);
  const result = await operation(server);
  await reference.set(document);
  return result;
}

const addOneCent = (reference) => reference.update({ balanceCents: 5_001 });

test('totals the wallets and each account of a consistent ledger', async () => {
  await createTestMember(server, { employer: member.employer, balanceCents: 700 });
  await postPurchase(-2_000);

  expect(await reconcileLedger(server)).toEqual({
    mismatches: [],
    skippedDocumentCount: 0,
    walletCount: 2,
    walletTotalCents: 3_700,
    accountTotals: [
      { account: `employer:${member.employerId}`, totalCents: -5_700 },
      { account: 'provider:card', totalCents: 2_000 },
    ],
    employers: [{ employerId: member.employerId, name: 'Harbour & Pine', owedCents: 5_700 }],
    shortfalls: [],
    closedAccounts: [],
  });
});

test('leaves a failed row out of the history total', async () => {
  await postPurchase(-9_000, 'failed');

  expect((await reconcileLedger(server)).mismatches).toEqual([]);
});

describe.each([
  ['balanceCents', wallets, { balanceCents: 5_001 }],
  ['journalCents', journalEntries, { amountCents: 5_001 }],
  ['historyCents', transactions, { amountCents: 5_001 }],
])('a wallet whose %s is one cent off', (field, collection, changes) => {
  const applyChanges = (reference) => reference.update(changes);
  const totals = { balanceCents: 5_000, journalCents: 5_000, historyCents: 5_000, [field]: 5_001 };

  test('is reported', async () => {
    const report = await runWithCorruption(collection, applyChanges);

    expect(report.mismatches).toEqual([{ walletId: member.id, ...totals }]);
  });

  test('is found by the check that follows every test', async () => {
    const mismatches = await runWithCorruption(collection, applyChanges, listWalletMismatches);

    expect(mismatches).toMatchObject([totals]);
  });
});

test('the daily job logs a mismatch as an error', async () => {
  await runWithCorruption(wallets, addOneCent, reconcileLedgerDaily);

  expect(server.logger.error.mock.calls).toMatchObject([
    [expect.stringContaining(member.id), { balanceCents: 5_001 }],
  ]);
});

test('the daily job counts a mismatch in its totals', async () => {
  await runWithCorruption(wallets, addOneCent, reconcileLedgerDaily);

  expect(server.logger.info).toHaveBeenCalledWith(
    'Reconciled the ledger',
    expect.objectContaining({ mismatchCount: 1 }),
  );
});

test('continues after a malformed document, and reports its wallet', async () => {
  const report = await runWithCorruption(journalEntries, (reference) =>
    reference.update({ amountCents: '5000' }),
  );

  expect(report.mismatches).toMatchObject([{ walletId: member.id, journalCents: 0 }]);
});

describe.each([
  ['a journal entry with a string amountCents', journalEntries, { amountCents: '5000' }],
  ['a journal entry without memberId', journalEntries, { memberId: FieldValue.delete() }],
  ['a journal entry with a null memberId', journalEntries, { memberId: null }],
  ['a history row without walletId', transactions, { walletId: FieldValue.delete() }],
  ['a wallet without balanceCents', wallets, { balanceCents: FieldValue.delete() }],
])('%s', (_description, collection, changes) => {
  const applyChanges = (reference) => reference.update(changes);

  test('is counted as skipped in the report', async () => {
    const report = await runWithCorruption(collection, applyChanges);

    expect(report.skippedDocumentCount).toBe(1);
  });

  test('is logged with its collection', async () => {
    await runWithCorruption(collection, applyChanges);

    const messages = server.logger.error.mock.calls.map(([message]) => message);
    expect(messages).toContainEqual(expect.stringContaining(collection.name));
  });

  test('is counted once in a daily run of two pages', async () => {
    await createTestMember(server, { employer: member.employer });

    await runWithCorruption(collection, applyChanges, () => reconcileLedgerDaily(server, 1));

    expect(server.logger.info).toHaveBeenCalledWith(
      'Reconciled the ledger',
      expect.objectContaining({ skippedDocumentCount: 1 }),
    );
  });
});

describe('with three wallets', () => {
  let sortedMembers;

  beforeEach(async () => {
    const options = { employer: member.employer, balanceCents: 5_000 };
    sortedMembers = [
      member,
      await createTestMember(server, options),
      await createTestMember(server, options),
    ].sort((first, second) => (first.id < second.id ? -1 : 1));
  });

  test.each([1, 2, 3])('counts each once in pages of %i', async (pageSize) => {
    expect(await reconcileLedger(server, pageSize)).toMatchObject({
      mismatches: [],
      walletCount: 3,
      walletTotalCents: 15_000,
      accountTotals: [{ account: `employer:${member.employerId}`, totalCents: -15_000 }],
    });
  });

  test.each([
    ['before the first page', 0],
    ['between two pages', 1],
    ['after the last page', 2],
  ])('reports a missing wallet %s', async (_description, index) => {
    member = sortedMembers[index];

    const report = await runWithCorruption(
      wallets,
      (reference) => reference.delete(),
      () => reconcileLedger(server, 1),
    );

    expect(report.mismatches).toEqual([
      { walletId: member.id, balanceCents: 0, journalCents: 5_000, historyCents: 5_000 },
    ]);
  });
});

test('lists card shortfalls', async () => {
  await postPurchase(-5_200);

  expect((await reconcileLedger(server)).shortfalls).toEqual([
    { memberId: member.id, shortfallCents: 200 },
  ]);
});

test('lists only the closed accounts that hold money', async () => {
  const emptyMember = await createTestMember(server);
  await setMemberStatus(server, member, 'closed');
  await setMemberStatus(server, emptyMember, 'closed');

  expect((await reconcileLedger(server)).closedAccounts).toEqual([
    { memberId: member.id, balanceCents: 5_000 },
  ]);
});

test('does not report payments made while it runs as mismatches', async () => {
  let isPaying = true;
  async function sendPayments() {
    for (let index = 0; index < 40; index += 1) await creditWallet(server, member, 100);
    isPaying = false;
  }
  async function collectMismatches() {
    const mismatches = [];
    while (isPaying) mismatches.push(...(await reconcileLedger(server)).mismatches);
    return mismatches;
  }

  const [mismatches] = await Promise.all([collectMismatches(), sendPayments()]);

  expect(mismatches).toEqual([]);
});

test('counts a transfer between two pages once', async () => {
  const recipient = await createTestMember(server);
  let isSending = true;
  async function sendTransfers() {
    for (let index = 0; index < 20; index += 1) {
      await sendToMember(server, member, recipient, { amountCents: 100 });
    }
    isSending = false;
  }
  async function collectTotals() {
    const totals = new Set();
    while (isSending) totals.add((await reconcileLedger(server, 1)).walletTotalCents);
    return totals;
  }

  const [totals] = await Promise.all([collectTotals(), sendTransfers()]);

  expect(totals).toEqual(new Set([5_000]));
});
