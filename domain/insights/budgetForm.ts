import { z } from 'zod/v3';
import { spendingCategorySchema, type SpendingCategory } from '@/domain/categories';
import type { Language } from '@/domain/language';
import { createTypedAmountSchema, positiveAmountSchema } from '@/domain/money';

export interface BudgetFormInput {
  category: SpendingCategory;
  limit: string;
}

export interface BudgetFormOutput {
  category: SpendingCategory;
  limitCents: number;
}

export function createBudgetFormSchema(
  language: Language,
): z.ZodType<BudgetFormOutput, z.ZodTypeDef, BudgetFormInput> {
  return z
    .object({
      category: spendingCategorySchema,
      limit: createTypedAmountSchema(language, positiveAmountSchema),
    })
    .transform(({ category, limit }) => ({ category, limitCents: limit }));
}
