import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyableDetailRow, DetailRow, RowGroup, SunIllustration } from '@/components/common';
import { formatContact } from '@/domain/contact';
import { formatReference } from '@/domain/transactions/reference';
import type { MemberTransferReceipt } from '@/domain/transfers/receipt';
import { TRANSFER_FEE_CENTS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { TransferHeadline } from './TransferHeadline';

export function MemberTransferDetails({
  transfer,
}: {
  transfer: MemberTransferReceipt;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const isBalanceHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const { recipientContact, note, balanceAfterCents } = transfer;

  return (
    <>
      <TransferHeadline
        illustration={<SunIllustration isRising hasCheck />}
        amountCents={transfer.amountCents}
        caption={t('transfers.receipt.sentTo', { name: transfer.recipientName })}
      />
      <RowGroup>
        {recipientContact !== null && (
          <DetailRow
            label={t('transfers.receipt.recipient')}
            value={formatContact(recipientContact)}
          />
        )}
        {note !== null && <DetailRow label={t('transfers.note.label')} value={note} />}
        <DetailRow label={t('transfers.receipt.date')} value={formatDateTime(transfer.createdAt)} />
        <DetailRow label={t('transfers.receipt.fee')} value={formatMoney(TRANSFER_FEE_CENTS)} />
        {!isBalanceHidden && (
          <DetailRow
            label={t('transfers.receipt.balanceAfter')}
            value={formatMoney(balanceAfterCents)}
          />
        )}
        <CopyableDetailRow
          label={t('transfers.receipt.reference')}
          value={formatReference(transfer.id)}
        />
      </RowGroup>
    </>
  );
}
