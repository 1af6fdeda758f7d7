import type { Member } from '@/domain/members/member';
import { sumCents } from '@/domain/money';
import { isLateShift, sumUnapprovedCents, type PeriodEarnings } from './earnings';
import type { PayPeriod } from './payPeriod';
import { calculateSettlement, getWagesCents } from './settlement';
import { getApprovedCents, type Shift } from './shift';

export interface PaydayLine {
  kind:
    | 'wages'
    | 'lateShifts'
    | 'deductions'
    | 'additions'
    | 'advances'
    | 'carriedIn'
    | 'carryover'
    | 'unrecovered';
  /** Signed: the effect of the line on the payday credit. */
  amountCents: number;
}

interface PaydayNote {
  kind:
    | 'gross'
    | 'netPay'
    | 'lateShifts'
    | 'carriedIn'
    | 'carryover'
    | 'unrecovered'
    | 'corrections'
    | 'unapproved'
    | 'deposits';
  amountCents?: number;
}

interface PaydayBreakdown {
  /** They sum to `creditedCents`. */
  lines: PaydayLine[];
  creditedCents: number;
}

/** Itemizes the payday of `period`: as it was paid once settled, and as it stands before that. */
export function calculatePaydayBreakdown(
  period: PayPeriod,
  shifts: Shift[],
  memberStatus: Member['status'],
): PaydayBreakdown {
  const { creditedCents, carryoverCents, unrecoveredCents } =
    period.status === 'settled' ? period : calculateSettlement(period, memberStatus);
  const lateCents = sumCents(shifts.filter(isLateShift).map(getApprovedCents));
  const adjustmentCents = getWagesCents(period) - period.approvedGrossCents;

  const lines: PaydayLine[] = [
    { kind: 'wages', amountCents: period.approvedGrossCents - lateCents },
    { kind: 'lateShifts', amountCents: lateCents },
    { kind: adjustmentCents < 0 ? 'deductions' : 'additions', amountCents: adjustmentCents },
    { kind: 'advances', amountCents: -period.advancedCents },
    { kind: 'carriedIn', amountCents: -period.carriedInCents },
    { kind: 'carryover', amountCents: carryoverCents },
    { kind: 'unrecovered', amountCents: unrecoveredCents },
  ];
  return {
    lines: lines.filter(({ kind, amountCents }) => kind === 'wages' || amountCents !== 0),
    creditedCents,
  };
}

/** Lists what a member needs to know, besides the lines, to trace the payday of a period. */
export function listPaydayNotes(
  { period, shifts, deposits }: PeriodEarnings,
  lines: PaydayLine[],
): PaydayNote[] {
  const notes: PaydayNote[] = [];
  if (period.netPayCents !== null) notes.push({ kind: 'netPay', amountCents: period.netPayCents });
  else if (period.status === 'open') notes.push({ kind: 'gross' });

  for (const { kind, amountCents } of lines) {
    if (
      kind === 'lateShifts' ||
      kind === 'carriedIn' ||
      kind === 'carryover' ||
      kind === 'unrecovered'
    ) {
      notes.push({ kind, amountCents: Math.abs(amountCents) });
    }
  }
  if (shifts.some(({ correctedAt }) => correctedAt !== null)) notes.push({ kind: 'corrections' });

  const unapprovedCents = sumUnapprovedCents(shifts);
  if (unapprovedCents > 0) notes.push({ kind: 'unapproved', amountCents: unapprovedCents });
  if (deposits.length > 0) notes.push({ kind: 'deposits' });
  return notes;
}
