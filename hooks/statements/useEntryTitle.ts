import { useTranslation } from 'react-i18next';
import type { StatementEntry } from '@/domain/statements/statement';
import { useTransactionTitle } from '@/hooks/transactions/useTransactionTitle';

/** Returns a function that titles an entry like its row, and says when the entry adjusts an earlier one. */
export function useEntryTitle(): (entry: StatementEntry) => { title: string; subtitle?: string } {
  const { t } = useTranslation();
  const getTransactionTitle = useTransactionTitle();

  return (entry) => {
    const { title, subtitle } = getTransactionTitle(entry);
    if (!entry.isAdjustment) return { title, subtitle };
    const adjustment = t(`statements.adjustments.${entry.amountCents > 0 ? 'credit' : 'debit'}`);
    return { title, subtitle: subtitle ? `${subtitle} · ${adjustment}` : adjustment };
  };
}
