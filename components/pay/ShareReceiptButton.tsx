import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import type { Advance } from '@/domain/pay/advance';
import { formatReference } from '@/domain/transactions/reference';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useShareText } from '@/hooks/common/useShareText';

/** Shares the receipt as text. The balance is private, so the text leaves it out. */
export function ShareReceiptButton({ advance }: { advance: Advance }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatAbsoluteDateTime } = useFormatters();
  const shareText = useShareText();
  const receiptText = t('pay.receipt.shareText', {
    amount: formatMoney(advance.amountCents),
    date: formatAbsoluteDateTime(advance.createdAt),
    fee: formatMoney(0),
    payday: formatDate(advance.payday, 'monthDayYear'),
    reference: formatReference(advance.id),
  });

  return (
    <Button
      label={t('pay.receipt.share')}
      icon={Share}
      variant="text"
      onPress={() => void shareText(receiptText)}
    />
  );
}
