import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineMessage, navigateHome, Sheet } from '@/components/common';
import { PasswordConfirmationSheet } from '@/components/security/PasswordConfirmationSheet';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';
import { usePasswordConfirmation } from '@/hooks/security/usePasswordConfirmation';
import type { TransferReview } from '@/hooks/transfers/useTransferReview';
import { TransferDraftSummary } from './TransferDraftSummary';
import { TransferReviewActions } from './TransferReviewActions';

/** The last step before money leaves the wallet, with the password prompt if one is due. */
export function TransferReviewSheet({ review }: { review: TransferReview }): ReactElement | null {
  const { t } = useTranslation();
  const isTall = useIsTallWindow();
  const { formatMoney } = useFormatters();
  const { runAfterConfirmation, sheetProps: passwordPrompt } = usePasswordConfirmation();
  const { draft, isOpen, call, closeReview, sendDraft } = review;
  if (!draft) return null;

  const { kind, recipientName } = draft;
  const amount = formatMoney(draft.amountCents);
  const confirmLabel = t('transfers.review.confirm', { amount });
  // A short window or large text would push `notice` out of view, so it then precedes the summary.
  const notice = !call.refusal && !call.isConfirming && (
    <InlineMessage tone="muted" message={t(`transfers.review.notice.${kind}`)} />
  );

  function getTitle(): string {
    if (call.isConfirming) return t('transfers.review.title.confirming');
    if (call.refusal) return t('transfers.review.title.refused');
    return t(`transfers.review.title.${kind}`);
  }

  function openPasswordReset(): void {
    closeReview();
    router.push('/settings/reset-password');
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !passwordPrompt.isOpen}
        isDismissable={!call.isPending || call.isConfirming}
        onClose={call.isConfirming ? navigateHome : closeReview}
        title={getTitle()}
        footer={
          <TransferReviewActions
            review={review}
            confirmLabel={confirmLabel}
            onConfirm={() => runAfterConfirmation(sendDraft)}
            onLeave={navigateHome}
          />
        }
      >
        {!isTall && notice}
        <TransferDraftSummary draft={draft} />
        {isTall && notice}
      </Sheet>
      <PasswordConfirmationSheet
        {...passwordPrompt}
        message={t('transfers.review.passwordMessage', { amount, name: recipientName })}
        submitLabel={confirmLabel}
        onForgotPassword={openPasswordReset}
      />
    </>
  );
}
