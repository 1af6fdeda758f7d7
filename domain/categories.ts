import { z } from 'zod/v3';

export const spendingCategorySchema = z.enum([
  'groceries',
  'dining',
  'transport',
  'shopping',
  'bills',
  'health',
  'entertainment',
  'travel',
  'cash',
  'other',
]);
export type SpendingCategory = z.infer<typeof spendingCategorySchema>;

export const categorySchema = z.enum([...spendingCategorySchema.options, 'income', 'transfer']);
export type Category = z.infer<typeof categorySchema>;
