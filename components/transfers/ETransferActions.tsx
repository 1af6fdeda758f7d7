import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmationSheet, InlineMessage, navigateBack } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import type { ETransferReceipt } from '@/domain/transfers/receipt';
import { canRequestCancellation } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useIdempotentCall } from '@/hooks/requests/useIdempotentCall';

/** The footer of an e-Transfer's receipt. A cancellation's error outlasts the cancel button. */
export function ETransferActions({ transfer }: { transfer: ETransferReceipt }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useIdempotentCall('cancelETransfer');
  const disabledReason = useIsOffline()
    ? t('transfers.cancel.offline')
    : cancellation.disabledReason;
  const canCancel = canRequestCancellation(transfer);
  // The response can precede the change of `transfer`.
  const isPending = cancellation.isPending || cancellation.isSuccess;

  function confirmCancellation(): void {
    setIsSheetOpen(false);
    cancellation.submit({ request: { transferId: transfer.id } });
  }

  return (
    <>
      <InlineMessage message={cancellation.errorMessage} align="center" />
      <Button label={t('common.done')} onPress={navigateBack} />
      {canCancel && (
        <SubmitButton
          variant="destructiveText"
          label={t('transfers.cancel.open')}
          onPress={() => setIsSheetOpen(true)}
          action={{ isPending, disabledReason }}
        />
      )}
      <ConfirmationSheet
        isOpen={isSheetOpen && canCancel}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={confirmCancellation}
        icon={Undo2}
        title={t('transfers.cancel.title')}
        message={t('transfers.cancel.message', {
          name: transfer.recipientName,
          amount: formatMoney(transfer.amountCents),
        })}
        confirmLabel={t('transfers.cancel.confirm')}
        cancelLabel={t('transfers.cancel.keep')}
        disabledReason={disabledReason}
        isDestructive
      />
    </>
  );
}
