import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { SendFlow } from '@/hooks/transfers/useSendFlow';

/** The main button of the current step of Send. */
export function SendStepButton({ flow }: { flow: SendFlow }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { kind, lookup, memberTransfer, eTransfer } = flow;
  const { recipient } = lookup;

  if (kind === 'etransfer') {
    const amountReason = eTransfer.amountFeedback.error && t('transfers.form.lowerAmount');
    const disabledReason = isOffline ? t('connection.actionDisabled') : amountReason;
    return (
      <Button
        label={t('transfers.review.open')}
        onPress={eTransfer.submitForm}
        isDisabled={disabledReason !== null}
        disabledReason={disabledReason}
      />
    );
  }

  if (!recipient) {
    return (
      <SubmitButton
        label={t('transfers.lookup.submit')}
        action={lookup.search}
        onPress={lookup.submitForm}
      />
    );
  }

  // The label states the reason, because a line above the button would cover the keypad.
  function getKeypadLabel(): string {
    if (isOffline) return t('transfers.keypad.offline');
    return t(memberTransfer.amountCents > 0 ? 'transfers.review.open' : 'transfers.keypad.prompt');
  }

  const isAmountValid = memberTransfer.amountCents > 0 && !memberTransfer.amountFeedback.error;
  return (
    <Button
      label={getKeypadLabel()}
      isLabelReason={isOffline || memberTransfer.amountCents === 0}
      onPress={() => memberTransfer.submitForm(recipient)}
      isDisabled={isOffline || !isAmountValid}
    />
  );
}
