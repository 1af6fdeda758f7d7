import { getLocalDate } from '@/domain/calendar';
import { spendingCategorySchema, type SpendingCategory } from '@/domain/categories';
import { sumCents } from '@/domain/money';
import type { Budget } from '@/domain/transactions/budget';
import { isInRange, type DateRange } from '@/domain/transactions/dateRange';
import { isVoided } from '@/domain/transactions/rowState';
import type { TransactionType, WalletTransaction } from '@/domain/transactions/transaction';

const SPENDING_TYPES: TransactionType[] = ['card_purchase', 'atm', 'refund'];
const SENT_TRANSFER_TYPES: TransactionType[] = ['p2p_out', 'etransfer_out'];
export const INSIGHT_TYPES = [...SPENDING_TYPES, ...SENT_TRANSFER_TYPES];

export interface CategorySpending {
  category: SpendingCategory;
  /** Net of refunds, so it is negative when they exceed the period's purchases. */
  spentCents: number;
  /** The category's part of the chart, from 0 to 1. */
  share: number;
  budget?: Budget;
}

function selectCountedRows(
  rows: WalletTransaction[],
  types: TransactionType[],
  range: DateRange,
): WalletTransaction[] {
  return rows.filter(
    (row) =>
      types.includes(row.type) && !isVoided(row) && isInRange(getLocalDate(row.createdAt), range),
  );
}

/** Returns the pending and posted purchases, withdrawals and refunds of `range`. */
export function selectSpending(rows: WalletTransaction[], range: DateRange): WalletTransaction[] {
  return selectCountedRows(rows, SPENDING_TYPES, range);
}

export function selectSentTransfers(
  rows: WalletTransaction[],
  range: DateRange,
): WalletTransaction[] {
  return selectCountedRows(rows, SENT_TRANSFER_TYPES, range);
}

/** Returns the debits of `rows` minus their credits. */
export function sumOutflowCents(rows: WalletTransaction[]): number {
  return sumCents(rows.map((row) => -row.amountCents));
}

/** Returns each category that has one of `spendingRows` or of `budgets`, the largest total first. */
export function groupByCategory(
  spendingRows: WalletTransaction[],
  budgets: Budget[],
): CategorySpending[] {
  const totals = spendingCategorySchema.options.flatMap((category) => {
    const rows = spendingRows.filter((row) => row.category === category);
    const budget = budgets.find((candidate) => candidate.category === category);
    return rows.length > 0 || budget ? { category, budget, spentCents: sumOutflowCents(rows) } : [];
  });
  const chartCents = sumCents(totals.map(({ spentCents }) => Math.max(0, spentCents)));

  return totals
    .map((total) => ({ ...total, share: total.spentCents > 0 ? total.spentCents / chartCents : 0 }))
    .sort((first, second) => second.spentCents - first.spentCents);
}
