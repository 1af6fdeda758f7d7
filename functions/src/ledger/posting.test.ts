import { transactions } from '@/domain/transactions/transaction';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { commitPurchaseRow, creditWallet } from '@/tests/fixtures/wallets';
import { journalEntries } from './journal';

async function createWalletWithBalance(balanceCents) {
  const server = createTestServer();
  const member = await createTestMember(server, { balanceCents });

  function postPurchase(fields, options) {
    const row = { id: 'purchase', status: 'pending', ...fields };
    return commitPurchaseRow(server, member, row, options);
  }
  return { server, member, postPurchase };
}

test('journals a debit from the wallet to the counterparty', async () => {
  const { server, member, postPurchase } = await createWalletWithBalance(5_000);

  await postPurchase({ amountCents: -2_000 });

  const entries = await listMemberDocuments(server, journalEntries, member, {
    transactionId: 'purchase',
  });
  expect(entries).toMatchObject([
    { debitAccount: `wallet:${member.id}`, creditAccount: 'provider:card', amountCents: 2_000 },
  ]);
});

test('allows a debit of the whole balance', async () => {
  const { postPurchase } = await createWalletWithBalance(5_000);

  expect(await postPurchase({ amountCents: -5_000 })).toMatchObject({
    balanceCents: 0,
    shortfallCents: 0,
  });
});

test('refuses a debit one cent above the balance', async () => {
  const { postPurchase } = await createWalletWithBalance(5_000);

  await expect(postPurchase({ amountCents: -5_001 })).rejects.toMatchObject({
    errorCode: 'insufficient_funds',
    details: { availableCents: 5_000 },
  });
});

test('leaves the balance unchanged for a failed row', async () => {
  const { postPurchase } = await createWalletWithBalance(5_000);

  const wallet = await postPurchase({ amountCents: -9_000, status: 'failed' });

  expect(wallet.balanceCents).toBe(5_000);
});

test('moves the balance by the difference when a row changes', async () => {
  const { postPurchase } = await createWalletWithBalance(5_000);
  await postPurchase({ amountCents: -2_000 });

  const wallet = await postPurchase({ amountCents: -2_400, status: 'posted' });

  expect(wallet.balanceCents).toBe(2_600);
});

test('does not commit a second posting of a row that the caller did not read', async () => {
  const { postPurchase } = await createWalletWithBalance(5_000);
  await postPurchase({ amountCents: -2_000 });

  await expect(postPurchase({ amountCents: -2_000 }, { previousRow: null })).rejects.toThrow(
    'ALREADY_EXISTS',
  );
});

test('returns the amount when a row is reversed', async () => {
  const { postPurchase } = await createWalletWithBalance(5_000);
  await postPurchase({ amountCents: -2_000 });

  const wallet = await postPurchase({ amountCents: -2_000, status: 'reversed' });

  expect(wallet.balanceCents).toBe(5_000);
});

test('records the uncovered part of a forced debit as a shortfall', async () => {
  const { postPurchase } = await createWalletWithBalance(2_200);

  const wallet = await postPurchase({ amountCents: -2_400 }, { allowShortfall: true });

  expect(wallet).toMatchObject({ balanceCents: 0, shortfallCents: 200 });
});

test.each([
  [150, { balanceCents: 0, shortfallCents: 50 }],
  [3_500, { balanceCents: 3_300, shortfallCents: 0 }],
])('applies a credit of %i cents to a shortfall of 200 first', async (creditCents, expected) => {
  const { server, member, postPurchase } = await createWalletWithBalance(2_200);
  await postPurchase({ amountCents: -2_400 }, { allowShortfall: true });

  expect(await creditWallet(server, member, creditCents)).toMatchObject(expected);
});

test('shows a shortfall repayment as a row of its own', async () => {
  const { server, member, postPurchase } = await createWalletWithBalance(2_200);
  await postPurchase({ amountCents: -2_400 }, { allowShortfall: true });

  await creditWallet(server, member, 3_500);

  const rows = await listMemberDocuments(server, transactions, member, {
    type: 'shortfall_repayment',
  });
  expect(rows).toMatchObject([{ amountCents: -200, status: 'posted' }]);
});
