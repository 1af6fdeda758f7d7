import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineMessage, Sheet } from '@/components/common';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { PasswordConfirmationSheet } from '@/components/security/PasswordConfirmationSheet';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePasswordConfirmation } from '@/hooks/security/usePasswordConfirmation';
import type { TransferReview } from '@/hooks/transfers/useTransferReview';
import { TransferDraftSummary } from './TransferDraftSummary';

/** The last step before money leaves the wallet, with the password prompt if one is due. */
export function TransferReviewSheet({ review }: { review: TransferReview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { runAfterConfirmation, sheetProps: passwordPrompt } = usePasswordConfirmation();
  const { draft, call, isSubmitted, closeReview, sendDraft } = review;
  const kind = draft?.kind ?? 'member';
  const amount = formatMoney(draft?.amountCents ?? 0);
  const confirmLabel = t('transfers.review.confirm', { amount });
  const isAmountRefused = call.refusal?.details.availableCents !== undefined;
  const navigateHome = (): void => router.dismissTo('/');

  return (
    <>
      <Sheet
        isOpen={draft !== null && !passwordPrompt.isOpen && !call.isSuccess}
        isDismissable={!call.isPending || call.isConfirming}
        onClose={call.isConfirming ? navigateHome : closeReview}
        title={t(`transfers.review.title.${kind}`)}
      >
        {draft && <TransferDraftSummary draft={draft} />}
        {!call.errorMessage && !call.isConfirming && (
          <InlineMessage tone="muted" message={t(`transfers.review.notice.${kind}`)} />
        )}
        <InlineMessage message={call.errorMessage} />
        {call.isConfirming ? (
          <>
            <UnresolvedRequestBanner name={kind === 'member' ? 'memberTransfer' : 'eTransfer'} />
            <Button
              variant="secondary"
              label={t('transfers.review.leave')}
              onPress={navigateHome}
            />
          </>
        ) : (
          <View>
            {!isAmountRefused && (
              <Button
                label={confirmLabel}
                onPress={() => runAfterConfirmation(sendDraft)}
                isPending={isSubmitted}
                isDisabled={!isSubmitted && call.disabledReason !== null}
                disabledReason={call.disabledReason}
              />
            )}
            <Button
              variant={isAmountRefused ? 'primary' : 'text'}
              label={t('common.edit')}
              onPress={closeReview}
              isDisabled={isSubmitted}
            />
          </View>
        )}
      </Sheet>
      <PasswordConfirmationSheet
        {...passwordPrompt}
        message={t('transfers.review.passwordMessage', { amount, name: draft?.recipientName })}
        submitLabel={confirmLabel}
        onForgotPassword={() => {
          closeReview();
          router.push('/settings/reset-password');
        }}
      />
    </>
  );
}
