import { z } from 'zod/v3';
import { spendingCategorySchema, type SpendingCategory } from '@/domain/categories';
import type { Language } from '@/domain/language';
import { parseAmountToCents, positiveAmountSchema } from '@/domain/money';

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
      limit: z
        .string()
        .transform((text) => parseAmountToCents(text, language))
        .pipe(positiveAmountSchema),
    })
    .transform(({ category, limit }) => ({ category, limitCents: limit }));
}
