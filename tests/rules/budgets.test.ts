import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { spendingCategorySchema } from '@/domain/categories';
import { clients, isAllowed, seedDocument } from './rulesEnvironment';
import { budget } from './validDocuments';

/** Writes a budget under the ID that its fields imply, so that only `fields` can cause a denial. */
function isBudgetAllowed(fields) {
  const { memberId, period, category } = { ...budget, ...fields };
  const id = `${memberId}:${period}:${category}`;
  return isAllowed(setDoc(doc(clients.owner, 'budgets', id), { ...budget, id, ...fields }));
}

test.each([
  ...spendingCategorySchema.options.map((category) => ({ category })),
  { period: 'month' },
  { limitCents: 1 },
  { limitCents: 100_000_000 },
])('allows a budget with %j', async (fields) => {
  expect(await isBudgetAllowed(fields)).toBe(true);
});

test.each([
  { category: 'income' },
  { period: 'year' },
  { limitCents: 0 },
  { limitCents: 100_000_001 },
  { limitCents: 12.5 },
  { limitCents: '5000' },
  { memberId: 'colleague' },
  { id: 'owner:month:dining' },
  { note: 'An extra field' },
])('denies a budget with %j', async (fields) => {
  expect(await isBudgetAllowed(fields)).toBe(false);
});

test("denies overwriting another member's budget with one's own member ID", async () => {
  await seedDocument(`budgets/${budget.id}`, budget);
  const budgetRef = doc(clients.colleague, 'budgets', budget.id);

  expect(await isAllowed(setDoc(budgetRef, { ...budget, memberId: 'colleague' }))).toBe(false);
});

test('allows deleting a budget that is already deleted', async () => {
  expect(await isAllowed(deleteDoc(doc(clients.owner, 'budgets', budget.id)))).toBe(true);
});
