import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, InlineMessage, navigateHome, Sheet } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import type { ErrorCode } from '@/domain/errors';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { AdvanceConfirmation, AdvanceQuote } from '@/hooks/pay/useAdvanceConfirmation';
import { AdvanceTerms } from './AdvanceTerms';

/** After one of these refusals, the same quote would be refused again. */
const STALE_QUOTE_ERROR_CODES: ErrorCode[] = [
  'pay_period_changed',
  'amount_exceeds_available',
  'agreement_inactive',
  'member_inactive',
];

export function AdvanceConfirmationSheet({
  confirmation,
}: {
  confirmation: AdvanceConfirmation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { quote, createAdvance, closeQuote, confirmQuote } = confirmation;
  const { isPending, isConfirming, isSuccess, refusal, errorMessage } = createAdvance;
  const isQuoteStale = refusal !== null && STALE_QUOTE_ERROR_CODES.includes(refusal.errorCode);

  function getOutcomeTitle(): string | undefined {
    if (isConfirming) return t('pay.confirmation.confirming');
    return isQuoteStale ? t('pay.confirmation.refused') : undefined;
  }

  function renderAction({ amountCents, repaymentCents }: AdvanceQuote): ReactElement {
    if (isConfirming) {
      return (
        <Button label={t('pay.confirmation.leave')} variant="secondary" onPress={navigateHome} />
      );
    }
    if (isQuoteStale) return <Button label={t('pay.confirmation.review')} onPress={closeQuote} />;
    return (
      <SubmitButton
        label={t(
          repaymentCents > 0 ? 'pay.confirmation.submitWithRepayment' : 'pay.confirmation.submit',
          { amount: formatMoney(amountCents) },
        )}
        action={createAdvance}
        onPress={confirmQuote}
      />
    );
  }

  return (
    <Sheet
      isOpen={quote !== null && !isSuccess}
      isDismissable={!isPending || isConfirming}
      onClose={isConfirming ? navigateHome : closeQuote}
      title={getOutcomeTitle()}
      aria-label={t('pay.confirmation.title')}
      footer={
        quote && (
          <>
            <UnresolvedRequestBanner name="createAdvance" />
            <InlineMessage message={errorMessage} />
            {renderAction(quote)}
          </>
        )
      }
    >
      {quote &&
        (isConfirming || isQuoteStale ? (
          <Amount cents={quote.amountCents} align="center" />
        ) : (
          <AdvanceTerms quote={quote} />
        ))}
    </Sheet>
  );
}
