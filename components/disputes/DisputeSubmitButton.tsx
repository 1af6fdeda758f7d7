import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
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
      <SubmitButton label={t('disputes.form.submit')} action={openDispute} onPress={submitForm} />
    </>
  );
}
