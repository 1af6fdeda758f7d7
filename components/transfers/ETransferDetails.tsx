import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyableDetailRow, DetailRow, IconCircle, RowGroup } from '@/components/common';
import { getLocalDate } from '@/domain/calendar';
import { formatReference } from '@/domain/transactions/reference';
import type { ETransferReceipt } from '@/domain/transfers/receipt';
import { isRefunded } from '@/domain/transfers/timeline';
import { TRANSFER_FEE_CENTS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useRemainingLimits } from '@/hooks/transfers/useTransferData';
import { ETransferTimeline } from './ETransferTimeline';
import { TransferHeadline } from './TransferHeadline';

const headlineByStatus = {
  submitted: { icon: Send, tone: 'accent', caption: 'sendingTo' },
  sent: { icon: Send, tone: 'accent', caption: 'sentTo' },
  completed: { icon: Check, tone: 'positive', caption: 'depositedBy' },
  cancelled: { icon: Undo2, tone: 'warning', caption: 'refunded' },
  failed: { icon: Undo2, tone: 'warning', caption: 'refunded' },
} as const;

export function ETransferDetails({ transfer }: { transfer: ETransferReceipt }): ReactElement {
  const { t } = useTranslation();
  const { today, formatMoney } = useFormatters();
  const limits = useRemainingLimits().data;
  const { icon, tone, caption } = headlineByStatus[transfer.status];

  return (
    <>
      <TransferHeadline
        illustration={<IconCircle icon={icon} tone={tone} size={72} />}
        amountCents={transfer.amountCents}
        caption={t(`transfers.receipt.${caption}`, { name: transfer.recipientName })}
      />
      <ETransferTimeline transfer={transfer} />
      <RowGroup>
        {isRefunded(transfer) ? (
          <DetailRow label={t('transfers.receipt.recipient')} value={transfer.recipientName} />
        ) : (
          <DetailRow label={t('transfers.receipt.question')} value={transfer.securityQuestion} />
        )}
        <DetailRow label={t('transfers.receipt.fee')} value={formatMoney(TRANSFER_FEE_CENTS)} />
        {limits && getLocalDate(transfer.createdAt) === today && (
          <DetailRow label={t('transfers.limits.today')} value={formatMoney(limits.todayCents)} />
        )}
        <CopyableDetailRow
          label={t('transfers.receipt.reference')}
          value={formatReference(transfer.id)}
        />
      </RowGroup>
    </>
  );
}
