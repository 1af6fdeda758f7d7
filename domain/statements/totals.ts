import { sumCents } from '@/domain/money';
import type { StatementEntry } from './statement';

type TotaledEntry = Pick<StatementEntry, 'type' | 'depositKind' | 'amountCents'>;

export type IncomeKind = NonNullable<StatementEntry['depositKind']> | 'advance';

/** All amounts are unsigned. */
export interface StatementTotals {
  creditCents: number;
  debitCents: number;
  /** What the employer paid. A wage deposit is net of advances, so no pay is counted twice. */
  incomeCents: number;
  incomeCentsByKind: Record<IncomeKind, number>;
}

export function calculateStatementTotals(entries: readonly TotaledEntry[]): StatementTotals {
  const incomeCentsByKind = { wages: 0, advance: 0, tip: 0, bonus: 0, commission: 0 };
  for (const { type, depositKind, amountCents } of entries) {
    const incomeKind = type === 'advance' ? type : depositKind;
    if (incomeKind) incomeCentsByKind[incomeKind] += amountCents;
  }

  const amounts = entries.map((entry) => entry.amountCents);
  return {
    creditCents: sumCents(amounts.filter((cents) => cents > 0)),
    debitCents: sumCents(amounts.filter((cents) => cents < 0).map(Math.abs)),
    incomeCents: sumCents(Object.values(incomeCentsByKind)),
    incomeCentsByKind,
  };
}
