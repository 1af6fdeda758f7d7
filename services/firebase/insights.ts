import { deleteDoc, doc, setDoc, where } from 'firebase/firestore';
import { INSIGHT_TYPES } from '@/domain/insights/spending';
import { budgets, getBudgetId, type Budget } from '@/domain/transactions/budget';
import type { DateRange } from '@/domain/transactions/dateRange';
import { transactions, type WalletTransaction } from '@/domain/transactions/transaction';
import type { FirebaseClient } from './client';
import { createListSource, type LiveSource } from './liveSources';
import { buildHistoryConstraints } from './transactions';

export function getInsightRowsSource(
  memberId: string,
  dateRange: DateRange,
): LiveSource<WalletTransaction[]> {
  return createListSource(transactions, {
    key: ['insights', memberId, dateRange.startDate, dateRange.endDate],
    constraints: buildHistoryConstraints(memberId, { types: INSIGHT_TYPES, dateRange }),
  });
}

/** The rules allow one budget per category and period, which bounds this list. */
export function getBudgetsSource(memberId: string, period: Budget['period']): LiveSource<Budget[]> {
  return createListSource(budgets, {
    key: [memberId, period],
    constraints: [where('memberId', '==', memberId), where('period', '==', period)],
  });
}

export function saveBudget(
  { firestore }: FirebaseClient,
  budget: Omit<Budget, 'id'>,
): Promise<void> {
  const id = getBudgetId(budget);
  return setDoc(doc(firestore, budgets.name, id), { ...budget, id });
}

export function deleteBudget({ firestore }: FirebaseClient, budget: Budget): Promise<void> {
  return deleteDoc(doc(firestore, budgets.name, budget.id));
}
