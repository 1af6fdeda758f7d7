import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineMessage } from '@/components/common';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import type { DisputeFormState } from '@/hooks/disputes/useDisputeForm';

export function DisputeSubmitButton({
  disputeForm: { openDispute, submitForm },
}: {
  disputeForm: DisputeFormState;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <UnresolvedRequestBanner name="openDispute" />
      <InlineMessage message={openDispute.errorMessage} align="center" />
      <Button
        label={t('disputes.form.submit')}
        onPress={submitForm}
        isPending={openDispute.isPending}
        isDisabled={openDispute.disabledReason !== null}
        disabledReason={openDispute.disabledReason}
      />
    </>
  );
}
