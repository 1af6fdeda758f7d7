import { createBudgetFormSchema } from './budgetForm';

test('converts a limit typed in French to cents', () => {
  expect(createBudgetFormSchema('fr').parse({ category: 'bills', limit: '1 234,50' })).toEqual({
    category: 'bills',
    limitCents: 123_450,
  });
});

test.each(['', '0', '-5', '12abc', '1000000.01'])('refuses the limit "%s"', (limit) => {
  expect(createBudgetFormSchema('en').safeParse({ category: 'bills', limit }).success).toBe(false);
});
