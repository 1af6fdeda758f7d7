import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineMessage, Sheet } from '@/components/common';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import type { ErrorCode } from '@/domain/errors';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { AdvanceConfirmation } from '@/hooks/pay/useAdvanceConfirmation';
import { AdvanceTerms } from './AdvanceTerms';

/** After one of these refusals, the same quote would be refused again. */
const STALE_QUOTE_ERROR_CODES: ErrorCode[] = [
  'pay_period_changed',
  'amount_exceeds_available',
  'agreement_inactive',
  'member_inactive',
];

function returnToHome(): void {
  router.dismissTo('/');
}

export function AdvanceConfirmationSheet({
  confirmation,
}: {
  confirmation: AdvanceConfirmation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { quote, createAdvance, closeQuote, confirmQuote } = confirmation;
  const { isPending, isConfirming, isSuccess, refusal, errorMessage, disabledReason } =
    createAdvance;

  function renderAction(amountCents: number): ReactElement {
    if (isConfirming) {
      return (
        <Button label={t('pay.confirmation.leave')} variant="secondary" onPress={returnToHome} />
      );
    }
    if (refusal && STALE_QUOTE_ERROR_CODES.includes(refusal.errorCode)) {
      return (
        <Button label={t('pay.confirmation.review')} variant="secondary" onPress={closeQuote} />
      );
    }
    return (
      <Button
        label={t('pay.confirmation.submit', { amount: formatMoney(amountCents) })}
        onPress={confirmQuote}
        isPending={isPending}
        isDisabled={disabledReason !== null}
        disabledReason={disabledReason}
      />
    );
  }

  return (
    <Sheet
      isOpen={quote !== null && !isSuccess}
      isDismissable={!isPending || isConfirming}
      onClose={isConfirming ? returnToHome : closeQuote}
      aria-label={t('pay.confirmation.title')}
      footer={
        quote && (
          <>
            <UnresolvedRequestBanner name="createAdvance" />
            <InlineMessage message={errorMessage} />
            {renderAction(quote.amountCents)}
          </>
        )
      }
    >
      {quote && <AdvanceTerms quote={quote} />}
    </Sheet>
  );
}
