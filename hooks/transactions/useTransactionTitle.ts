import { useTranslation } from 'react-i18next';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import {
  getTransactionKind,
  type TransactionKind,
  type TransactionKindFields,
} from '@/domain/transactions/transactionKind';

type TitleFields = TransactionKindFields & Pick<WalletTransaction, 'merchant' | 'counterpartyName'>;

interface TransactionTitle {
  title: string;
  /** Whichever of the name and the kind is not the title. Undefined for a row without a name. */
  subtitle?: string;
}

const KINDS_TITLED_BY_NAME: TransactionKind[] = [
  'card_purchase',
  'atm',
  'refund',
  'p2p_in',
  'p2p_out',
  'etransfer_out',
];

/** Returns a function that titles a history row or a statement entry. */
export function useTransactionTitle(): (row: TitleFields) => TransactionTitle {
  const { t } = useTranslation();

  return (row) => {
    const kind = getTransactionKind(row);
    const kindLabel = t(`transactions.kinds.${kind}`);
    const name = row.merchant ?? row.counterpartyName;
    return name && KINDS_TITLED_BY_NAME.includes(kind)
      ? { title: name, subtitle: kindLabel }
      : { title: kindLabel, subtitle: name };
  };
}
