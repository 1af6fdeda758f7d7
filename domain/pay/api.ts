import { z } from 'zod/v3';
import { calendarDateSchema, type CalendarDate } from '@/domain/calendar';
import { contactSchema } from '@/domain/contact';
import {
  batchRowsSchema,
  idempotentRequestSchema,
  type BatchResponse,
  type CallableContracts,
} from '@/domain/contract';
import { nonNegativeAmountSchema, positiveAmountSchema } from '@/domain/money';
import { externalIdSchema } from '@/domain/text';
import { employerDepositKindSchema } from '@/domain/transactions/transaction';
import type { PayPeriod } from './payPeriod';
import type { PeriodDates } from './paySchedule';
import { shiftStatusSchema } from './shift';

export const shiftRowSchema = z.object({
  externalId: externalIdSchema,
  contact: contactSchema,
  date: calendarDateSchema,
  hours: z.number().min(0).max(24),
  grossCents: nonNegativeAmountSchema,
  status: shiftStatusSchema,
});
export type ShiftRow = z.infer<typeof shiftRowSchema>;

export const depositRowSchema = z.object({
  externalId: externalIdSchema,
  contact: contactSchema,
  kind: employerDepositKindSchema,
  amountCents: positiveAmountSchema,
});
export type DepositRow = z.infer<typeof depositRowSchema>;

export const netPayRowSchema = z.object({
  contact: contactSchema,
  netPayCents: nonNegativeAmountSchema,
});
export type NetPayRow = z.infer<typeof netPayRowSchema>;

const periodRequestSchema = z.object({ payPeriodStart: calendarDateSchema });

export const payContracts = {
  createAdvance: {
    access: 'member',
    request: idempotentRequestSchema.extend({
      amountCents: positiveAmountSchema,
      payPeriodStart: calendarDateSchema,
    }),
  },
  recordShifts: {
    access: 'employerAdmin',
    request: z.object({
      shifts: batchRowsSchema,
      /** False refuses a changed `grossCents`, for a sender whose IDs may repeat. Default: true. */
      allowCorrections: z.boolean().optional(),
      /** False refuses a changed `date`, for the same reason. Default: true. */
      allowDateChanges: z.boolean().optional(),
    }),
  },
  sendDeposits: { access: 'employerAdmin', request: z.object({ deposits: batchRowsSchema }) },
  submitNetPay: {
    access: 'employerAdmin',
    request: periodRequestSchema.extend({ payments: batchRowsSchema }),
  },
  settlePayPeriod: { access: 'employerAdmin', request: periodRequestSchema },
  getPayrollReport: { access: 'employerAdmin', request: periodRequestSchema },
} satisfies CallableContracts;

/** `corrected` is any change to a stored row, including the approval of a shift. */
export type RowOutcome = 'created' | 'corrected' | 'unchanged';

export interface ShiftResult {
  shiftId: string;
  outcome: RowOutcome;
  /** The period that pays the shift. */
  payPeriodStart: CalendarDate;
  /** The values that a correction replaced. */
  previous?: Pick<ShiftRow, 'date' | 'grossCents'>;
  /** Set if the shift changed wages for which net pay was already submitted. */
  isNetPayOutdated?: true;
}

export interface DepositResult {
  depositId: string;
  outcome: Exclude<RowOutcome, 'corrected'>;
}

export interface NetPayResult {
  outcome: RowOutcome;
}

type ReportedTotals = Pick<
  PayPeriod,
  | 'memberId'
  | 'status'
  | 'netPayCents'
  | 'advancedCents'
  | 'carriedInCents'
  | 'creditedCents'
  | 'carryoverCents'
  | 'unrecoveredCents'
>;

export interface PayrollReportRow extends ReportedTotals {
  displayName: string;
  contact: string;
  grossCents: number;
  /** What settlement would credit with the current figures. 0 once the member is settled. */
  dueCents: number;
  /** Whether this row blocks settlement with `net_pay_missing`. */
  isNetPayMissing: boolean;
}

export interface PayResponses {
  createAdvance: { advanceId: string; balanceCents: number };
  recordShifts: BatchResponse<ShiftResult>;
  sendDeposits: BatchResponse<DepositResult>;
  submitNetPay: BatchResponse<NetPayResult>;
  /** The count and the amount cover this call only, so a repeat returns 0 for both. */
  settlePayPeriod: { settledCount: number; creditedCents: number; nextPayday: CalendarDate };
  getPayrollReport: { period: PeriodDates; members: PayrollReportRow[] };
}
