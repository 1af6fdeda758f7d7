import { useTranslation } from 'react-i18next';
import { formatReference } from '@/domain/transactions/reference';
import type { TransferReceipt } from '@/domain/transfers/receipt';
import { getETransferStage } from '@/domain/transfers/timeline';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useShareText } from '@/hooks/common/useShareText';

/** Returns a function that shares a receipt as text, without the balance or the security question. */
export function useShareTransfer(): (receipt: TransferReceipt) => void {
  const { t } = useTranslation();
  const { formatMoney, formatAbsoluteDateTime } = useFormatters();
  const shareText = useShareText();

  return function shareTransfer(receipt) {
    const { id, kind, amountCents, recipientName, createdAt } = receipt;
    const status =
      kind === 'member'
        ? t('transfers.shared.delivered')
        : t(`transfers.timeline.steps.${getETransferStage(receipt)}`);
    const lines = [
      t(`transfers.shared.title.${kind}`),
      t('transfers.shared.summary', { amount: formatMoney(amountCents), name: recipientName }),
      formatAbsoluteDateTime(createdAt),
      kind === 'member' && receipt.note && t('transfers.shared.note', { note: receipt.note }),
      t('transfers.shared.status', { status }),
      t('transfers.shared.reference', { reference: formatReference(id) }),
    ];
    void shareText(lines.filter(Boolean).join('\n'));
  };
}
