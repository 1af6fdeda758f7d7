import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineMessage } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import type { TransferReview } from '@/hooks/transfers/useTransferReview';

interface TransferReviewActionsProps {
  review: TransferReview;
  confirmLabel: string;
  onConfirm: () => void;
  onLeave: () => void;
}

/** The footer of the review: what is known about the transfer, and what the member can do next. */
export function TransferReviewActions({
  review: { draft, call, closeReview },
  confirmLabel,
  onConfirm,
  onLeave,
}: TransferReviewActionsProps): ReactElement {
  const { t } = useTranslation();

  if (call.isConfirming) {
    return (
      <>
        <UnresolvedRequestBanner name={draft?.kind === 'member' ? 'memberTransfer' : 'eTransfer'} />
        <Button variant="secondary" label={t('transfers.review.leave')} onPress={onLeave} />
      </>
    );
  }

  const isAmountRefused = call.refusal?.details.availableCents !== undefined;
  return (
    <>
      <InlineMessage message={call.errorMessage} />
      {!isAmountRefused && <SubmitButton label={confirmLabel} action={call} onPress={onConfirm} />}
      <Button
        variant={isAmountRefused ? 'primary' : 'text'}
        label={t('common.edit')}
        onPress={closeReview}
        isDisabled={call.isPending}
      />
    </>
  );
}
