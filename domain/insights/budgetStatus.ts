const NEARLY_REACHED_PCT = 80;

export type BudgetStatus = 'within' | 'nearlyReached' | 'reached' | 'exceeded';

export function getBudgetStatus(spentCents: number, limitCents: number): BudgetStatus {
  if (spentCents > limitCents) return 'exceeded';
  if (spentCents === limitCents) return 'reached';
  return spentCents * 100 >= limitCents * NEARLY_REACHED_PCT ? 'nearlyReached' : 'within';
}
