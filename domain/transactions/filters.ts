import type { CalendarDate } from '@/domain/calendar';
import type { SpendingCategory } from '@/domain/categories';
import { resolveDateRange, type DatePreset, type DateRange } from './dateRange';
import type { TransactionType, WalletTransaction } from './transaction';

export const TYPE_GROUPS = [
  'moneyIn',
  'purchases',
  'transfers',
  'pay',
  'earlyPay',
  'withdrawals',
  'cashback',
  'refunds',
] as const;
export type TypeGroup = (typeof TYPE_GROUPS)[number];

const typesByGroup: Record<TypeGroup, TransactionType[]> = {
  moneyIn: ['deposit', 'advance', 'p2p_in', 'cashback', 'refund', 'shortfall_cover'],
  purchases: ['card_purchase'],
  transfers: ['p2p_in', 'p2p_out', 'etransfer_out'],
  pay: ['deposit'],
  earlyPay: ['advance'],
  withdrawals: ['atm'],
  cashback: ['cashback'],
  refunds: ['refund'],
};

/** What the member has chosen. An undefined filter matches every row. */
export interface TransactionFilters {
  typeGroup?: TypeGroup;
  category?: SpendingCategory;
  status?: WalletTransaction['status'];
  dates?: DatePreset | DateRange;
}

/** Only `types` has several values, which keeps a query within Firestore's 30 disjunctions. */
export interface TransactionCriteria extends Pick<TransactionFilters, 'category' | 'status'> {
  types?: TransactionType[];
  dateRange?: DateRange;
}

export function resolveFilters(
  { typeGroup, category, status, dates }: TransactionFilters,
  today: CalendarDate,
): TransactionCriteria {
  return {
    types: typeGroup && typesByGroup[typeGroup],
    category,
    status,
    dateRange: dates && resolveDateRange(dates, today),
  };
}

export function countFilters(filters: TransactionFilters | TransactionCriteria): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}
