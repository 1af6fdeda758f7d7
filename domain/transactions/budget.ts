import { z } from 'zod/v3';
import { spendingCategorySchema } from '@/domain/categories';
import { buildDocumentId, defineCollection } from '@/domain/collection';
import { positiveAmountSchema } from '@/domain/money';

/** The member writes this document. firestore.rules has the same bounds. */
const budgetSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  category: spendingCategorySchema,
  limitCents: positiveAmountSchema,
  period: z.enum(['week', 'month']),
});
export type Budget = z.infer<typeof budgetSchema>;

export const budgets = defineCollection('budgets', budgetSchema);

export function getBudgetId(budget: Pick<Budget, 'memberId' | 'period' | 'category'>): string {
  return buildDocumentId(budget.memberId, budget.period, budget.category);
}
