import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
  type QueryConstraint,
} from 'firebase/firestore';
import { addCalendarDays, toLocalMidnight } from '@/domain/calendar';
import type { SpendingCategory } from '@/domain/categories';
import { countFilters, type TransactionCriteria } from '@/domain/transactions/filters';
import { getMerchantCategoryId, merchantCategories } from '@/domain/transactions/merchantCategory';
import { transactions, type WalletTransaction } from '@/domain/transactions/transaction';
import type { FirebaseClient } from './client';
import { createListSource, type LiveSource } from './liveSources';

const MAX_RELATED_ROW_COUNT = 20;
/** Sorts after every other character, so it ends a prefix range. */
const LAST_CODE_POINT = '\u{10FFFF}';

/** Each combination of filtered fields needs its composite index in firestore.indexes.json. */
export function buildHistoryConstraints(
  memberId: string,
  { types, category, status, dateRange }: TransactionCriteria,
): QueryConstraint[] {
  const filters = [where('memberId', '==', memberId)];
  if (types) filters.push(where('type', 'in', types));
  if (category) filters.push(where('category', '==', category));
  if (status) filters.push(where('status', '==', status));
  if (dateRange) {
    filters.push(
      where('createdAt', '>=', toLocalMidnight(dateRange.startDate)),
      where('createdAt', '<', toLocalMidnight(addCalendarDays(dateRange.endDate, 1))),
    );
  }
  return [...filters, orderBy('createdAt', 'desc')];
}

export function getHistorySource(
  memberId: string,
  criteria: TransactionCriteria,
  rowLimit: number,
): LiveSource<WalletTransaction[]> {
  return createListSource(transactions, {
    key: ['history', memberId, criteria, rowLimit],
    constraints: [...buildHistoryConstraints(memberId, criteria), limit(rowLimit)],
    isSaved: countFilters(criteria) === 0,
  });
}

/** The rows whose `searchName` starts with `namePrefix`, by name and then newest first. */
export function getNameSearchSource(
  memberId: string,
  namePrefix: string,
  rowLimit: number,
): LiveSource<WalletTransaction[]> {
  return createListSource(transactions, {
    key: ['search', memberId, namePrefix, rowLimit],
    constraints: [
      where('memberId', '==', memberId),
      where('searchName', '>=', namePrefix),
      where('searchName', '<', namePrefix + LAST_CODE_POINT),
      orderBy('searchName'),
      orderBy('createdAt', 'desc'),
      limit(rowLimit),
    ],
  });
}

/** A list of one row, or an empty list if the member has no row with `transactionId`. */
export function getRowSource(
  memberId: string,
  transactionId: string,
): LiveSource<WalletTransaction[]> {
  return createListSource(transactions, {
    key: ['byId', memberId, transactionId],
    constraints: [where('memberId', '==', memberId), where('id', '==', transactionId), limit(1)],
  });
}

function buildRelatedConstraints(row: WalletTransaction): QueryConstraint[] {
  return [where('memberId', '==', row.memberId), where('relatedTransactionId', '==', row.id)];
}

/** The refunds, cash back and shortfall rows that `row` caused, in no order. */
export function getRelatedRowsSource(row: WalletTransaction): LiveSource<WalletTransaction[]> {
  return createListSource(transactions, {
    key: ['related', row.memberId, row.id],
    constraints: [...buildRelatedConstraints(row), limit(MAX_RELATED_ROW_COUNT)],
  });
}

/** Gives `category` to `row`, to its refunds, and to the merchant's later purchases. */
export async function saveCategory(
  { firestore }: FirebaseClient,
  row: WalletTransaction,
  category: SpendingCategory,
): Promise<void> {
  const rowCollection = collection(firestore, transactions.name);
  const refunds = await getDocsFromServer(
    query(rowCollection, ...buildRelatedConstraints(row), where('type', '==', 'refund')),
  );

  const batch = writeBatch(firestore);
  batch.update(doc(rowCollection, row.id), { category });
  refunds.forEach((refund) => batch.update(refund.ref, { category }));
  if (row.merchantId) {
    const id = getMerchantCategoryId(row.memberId, row.merchantId);
    const choice = { id, memberId: row.memberId, category };
    batch.set(doc(firestore, merchantCategories.name, id), choice);
  }
  await batch.commit();
}
