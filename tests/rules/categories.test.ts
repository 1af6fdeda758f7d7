import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { clients, isAllowed, seedDocument } from './rulesEnvironment';
import { merchantCategory, purchaseRow } from './validDocuments';

describe('transactions', () => {
  async function isUpdateAllowed(type, changes) {
    await seedDocument('transactions/row-1', { ...purchaseRow, type });
    return isAllowed(updateDoc(doc(clients.owner, 'transactions/row-1'), changes));
  }

  test.each(['card_purchase', 'atm', 'refund'])('allows a new category for %s', async (type) => {
    expect(await isUpdateAllowed(type, { category: 'groceries' })).toBe(true);
  });

  test.each(['deposit', 'advance', 'p2p_in', 'p2p_out', 'etransfer_out', 'cashback'])(
    'denies a new category for %s',
    async (type) => {
      expect(await isUpdateAllowed(type, { category: 'groceries' })).toBe(false);
    },
  );

  test.each(['income', 'transfer', 'unknown', null])('denies the category %j', async (category) => {
    expect(await isUpdateAllowed('card_purchase', { category })).toBe(false);
  });

  test.each([
    { amountCents: 2_000 },
    { status: 'reversed' },
    { cashbackCents: 500 },
    { type: 'refund' },
    { memberId: 'colleague' },
  ])('denies %j beside a valid category', async (changes) => {
    expect(await isUpdateAllowed('card_purchase', { category: 'bills', ...changes })).toBe(false);
  });
});

describe('merchantCategories', () => {
  function isChoiceAllowed(id, fields) {
    const choiceRef = doc(clients.owner, 'merchantCategories', id);
    return isAllowed(setDoc(choiceRef, { ...merchantCategory, id, ...fields }));
  }

  test('allows an ID with an encoded merchant ID', async () => {
    expect(await isChoiceAllowed('owner:acquirer%2F42%3A7')).toBe(true);
  });

  test("denies an ID that starts with another member's ID", async () => {
    expect(await isChoiceAllowed('colleague:merchant-1')).toBe(false);
  });

  test.each([
    { category: 'income' },
    { memberId: 'colleague' },
    { id: 'owner:merchant-2' },
    { ratePct: 100 },
  ])('denies a choice with %j', async (fields) => {
    expect(await isChoiceAllowed('owner:merchant-1', fields)).toBe(false);
  });
});
