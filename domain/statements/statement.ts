import type { CalendarDate } from '@/domain/calendar';
import type { WalletTransaction } from '@/domain/transactions/transaction';

/** One change of the balance, with the fields of its history row that describe it. */
export interface StatementEntry extends Pick<
  WalletTransaction,
  'type' | 'category' | 'merchant' | 'counterpartyName' | 'depositKind' | 'disputeId'
> {
  id: string;
  transactionId: string;
  /** ISO 8601 time of the change. */
  createdAt: string;
  /** The day of `createdAt` in the time zone of the statement. */
  date: CalendarDate;
  /** Positive for a credit to the wallet, negative for a debit. */
  amountCents: number;
  balanceAfterCents: number;
  /** True for a later change to a row: a tip added at capture, a released hold, a returned e-Transfer. */
  isAdjustment: boolean;
}

export interface Statement {
  /** YYYY-MM. */
  month: string;
  /** The employer's time zone. */
  timeZone: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** False until the month has ended. */
  isFinal: boolean;
  memberName: string;
  employerName: string;
  openingBalanceCents: number;
  /** In chronological order. */
  entries: StatementEntry[];
  closingBalanceCents: number;
}
