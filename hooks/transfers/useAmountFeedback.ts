import { useTranslation } from 'react-i18next';
import { findAmountRefusal } from '@/domain/transfers/amountRefusal';
import type { RemainingLimits } from '@/domain/transfers/limits';
import { useWallet } from '@/hooks/account/useAccount';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useErrorMessage } from '@/hooks/requests/useErrorMessage';
import { usePreferencesStore } from '@/stores/preferencesStore';

export interface AmountFeedback {
  /** States the balance, unless it is hidden or has not loaded. */
  hint: string;
  /** Why the amount is too high, or null if it can be sent. */
  error: string | null;
}

interface FeedbackOptions {
  limits?: RemainingLimits;
  /** A submitted amount is not checked, because the balance may already include its debit. */
  isSubmitted: boolean;
}

/** Compares an amount that is being typed with the live balance and with `limits`. */
export function useAmountFeedback(
  amountCents: number,
  { limits, isSubmitted }: FeedbackOptions,
): AmountFeedback {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const balanceCents = useWallet().data?.balanceCents;
  const isBalanceHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const refusal = isSubmitted ? null : findAmountRefusal(amountCents, { balanceCents, limits });

  return {
    hint:
      balanceCents === undefined || isBalanceHidden
        ? t('transfers.fromWallet')
        : t('transfers.walletBalance', { amount: formatMoney(balanceCents) }),
    error: refusal && getErrorMessage(refusal),
  };
}
