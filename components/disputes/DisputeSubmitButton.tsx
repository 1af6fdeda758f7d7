import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineMessage } from '@/components/common';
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
      {openDispute.refusal?.errorCode === 'dispute_not_allowed' ? (
        <Button
          label={t('card.chatWithUs')}
          variant="secondary"
          onPress={() => router.push('/help?tab=chat')}
        />
      ) : (
        <SubmitButton label={t('disputes.form.submit')} action={openDispute} onPress={submitForm} />
      )}
    </>
  );
}
