import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { formatCents } from '@/domain/money';
import type { Statement } from '@/domain/statements/statement';
import { calculateStatementTotals, type IncomeKind } from '@/domain/statements/totals';

export interface StatementLine {
  label: string;
  value: string;
}

export function getClosingLabel({ isFinal }: Statement, t: TFunction): string {
  return isFinal ? t('statements.closingBalance') : t('statements.currentBalance');
}

/** Returns the lines from the opening balance to the closing balance, for the screen and the PDF. */
export function listBalanceLines(
  statement: Statement,
  t: TFunction,
  language: Language,
): StatementLine[] {
  const { creditCents, debitCents } = calculateStatementTotals(statement.entries);
  return [
    {
      label: t('statements.openingBalance'),
      value: formatCents(statement.openingBalanceCents, language),
    },
    {
      label: t('statements.moneyIn'),
      value: formatCents(creditCents, language, { showPlusSign: true }),
    },
    { label: t('statements.moneyOut'), value: formatCents(-debitCents, language) },
    {
      label: getClosingLabel(statement, t),
      value: formatCents(statement.closingBalanceCents, language),
    },
  ];
}

/** Returns a line for each kind of income that the member received. */
export function listIncomeLines(
  statement: Statement,
  t: TFunction,
  language: Language,
): StatementLine[] {
  return Object.entries(calculateStatementTotals(statement.entries).incomeCentsByKind)
    .filter(([, cents]) => cents !== 0)
    .map(([kind, cents]) => ({
      label: t(`statements.incomeKinds.${kind as IncomeKind}`),
      value: formatCents(cents, language),
    }));
}
