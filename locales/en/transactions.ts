import type { Category } from '@/domain/categories';
import type { TransactionKind } from '@/domain/transactions/transactionKind';

const categories = {
  groceries: 'Groceries',
  dining: 'Dining',
  transport: 'Transport',
  shopping: 'Shopping',
  bills: 'Bills',
  health: 'Health',
  entertainment: 'Entertainment',
  travel: 'Travel',
  cash: 'Cash',
  other: 'Other',
  income: 'Income',
  transfer: 'Transfers',
} satisfies Record<Category, string>;

const kinds = {
  card_purchase: 'Purchase',
  atm: 'ATM withdrawal',
  deposit: 'Deposit',
  tip: 'Tips',
  bonus: 'Bonus',
  commission: 'Commission',
  wages: 'Wages',
  advance: 'Early pay',
  p2p_in: 'Transfer received',
  p2p_out: 'Transfer sent',
  etransfer_out: 'e-Transfer',
  cashback: 'Cash back',
  cashback_return: 'Cash back adjustment',
  refund: 'Refund',
  dispute_credit: 'Credit for your report',
  dispute_offset: 'Credit replaced by refund',
  shortfall_cover: 'Covered by Sunup',
  shortfall_repayment: 'Repaid to Sunup',
} satisfies Record<TransactionKind, string>;

export const transactions = {
  categories,
  kinds,
  statuses: {
    pending: 'Pending',
    posted: 'Posted',
    failed: 'Declined',
    reversed: 'Returned',
  },
  row: {
    declined: {
      insufficient_funds: 'Declined · balance too low',
      card_inactive: 'Declined · card not activated',
      card_locked: 'Declined · card was locked',
      card_lost: 'Declined · card reported lost',
      card_replaced: 'Declined · old card',
    },
    dispute: { open: 'Under review', approved: 'Report approved', declined: 'Report declined' },
    deductedOn: 'Deducted on {{date}}',
    cashback: '{{amount}} back',
    refunded: 'Refunded',
    partlyRefunded: 'Partly refunded',
  },
};
