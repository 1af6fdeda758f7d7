import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/common';
import { DisputeFields } from '@/components/disputes/DisputeFields';
import { DisputeReceipt } from '@/components/disputes/DisputeReceipt';
import { DisputeSubmitButton } from '@/components/disputes/DisputeSubmitButton';
import { DisputeUnavailable } from '@/components/disputes/DisputeUnavailable';
import { DiscardChangesSheet } from '@/components/navigation/DiscardChangesSheet';
import { TransactionQueryView } from '@/components/transactions/TransactionQueryView';
import { canOpenDispute } from '@/domain/disputes/eligibility';
import { useDisputeForm } from '@/hooks/disputes/useDisputeForm';
import { useTransactionRow } from '@/hooks/transactions/useTransactionRow';

export default function DisputeRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useTransactionRow(id);
  const disputeForm = useDisputeForm(id);
  const { isPending, isSuccess } = disputeForm.openDispute;
  const hasDetails = disputeForm.form.formState.dirtyFields.details === true;
  // The row can show its new dispute before the response arrives.
  const isFormShown = result.data ? isPending || canOpenDispute(result.data) : false;

  if (isSuccess && result.data) return <DisputeReceipt row={result.data} />;

  return (
    <Screen
      header={<ScreenHeader title={t('disputes.title')} />}
      footer={isFormShown && <DisputeSubmitButton disputeForm={disputeForm} />}
    >
      <TransactionQueryView result={result}>
        {(row) =>
          isFormShown ? (
            <DisputeFields row={row} disputeForm={disputeForm} />
          ) : (
            <DisputeUnavailable row={row} />
          )
        }
      </TransactionQueryView>
      <DiscardChangesSheet hasChanges={isFormShown && hasDetails && !isPending} />
    </Screen>
  );
}
