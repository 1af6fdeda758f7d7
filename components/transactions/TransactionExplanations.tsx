import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '@/domain/calendar';
import { listExplanations, type Explanation } from '@/domain/transactions/explanations';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { E_TRANSFER_EXPIRY_DAYS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { DetailBanner } from './DetailBanner';

type Appearance = Pick<ComponentProps<typeof DetailBanner>, 'variant' | 'icon'>;

const declineAppearance: Appearance = { variant: 'negative', icon: Ban };
const cashbackAppearance: Appearance = { variant: 'accent', icon: Sparkles };

/** Any other explanation has the default appearance of a banner. */
const appearanceByExplanation: Partial<Record<Explanation, Appearance>> = {
  insufficient_funds: declineAppearance,
  card_inactive: declineAppearance,
  card_locked: declineAppearance,
  card_lost: declineAppearance,
  card_replaced: declineAppearance,
  cashback_after_posting: cashbackAppearance,
  cashback_due: cashbackAppearance,
  cashback_credited: cashbackAppearance,
  hold: { icon: Clock },
  etransfer_pending: { icon: Clock },
  merchant_reversal: { icon: Undo2 },
  hold_expired: { icon: Undo2 },
  purchase_refunded: { icon: Undo2 },
  etransfer_returned: { icon: Undo2 },
  purchase_shortfall: { icon: LifeBuoy },
};

/** Says in plain words what happened to `row`, and what happens next. */
export function TransactionExplanations({ row }: { row: WalletTransaction }): ReactElement[] {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const values = {
    amount: formatMoney(Math.abs(row.amountCents)),
    authorized: formatMoney(row.authorizedCents ?? 0),
    refunded: formatMoney(row.refundedCents ?? 0),
    shortfall: formatMoney(row.shortfallCents ?? 0),
    cashback: formatMoney(row.cashbackCents),
    ratePct: row.cashbackRatePct ?? 0,
    cashbackDate: row.cashbackDueAt ? formatDate(getLocalDate(row.cashbackDueAt)) : '',
    holdExpiryDate: row.holdExpiresAt ? formatDate(getLocalDate(row.holdExpiresAt)) : '',
    expiryDays: E_TRANSFER_EXPIRY_DAYS,
    payday: row.payday ? formatDate(row.payday) : '',
  };

  return listExplanations(row).map((explanation) => (
    <DetailBanner
      key={explanation}
      {...appearanceByExplanation[explanation]}
      title={t(`transactions.explanations.${explanation}.title`, values)}
      message={t(`transactions.explanations.${explanation}.message`, values)}
    />
  ));
}
