import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ZeroLiabilityNote } from '@/components/card/ZeroLiabilityNote';
import {
  FormTextField,
  InlineMessage,
  ListRow,
  OptionRow,
  RowGroup,
  SectionHeader,
} from '@/components/common';
import { TransactionIcon } from '@/components/transactions/TransactionIcon';
import { MAX_DISPUTE_DETAILS_LENGTH } from '@/domain/disputes/api';
import { disputeReasonSchema } from '@/domain/disputes/dispute';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { DisputeFormState } from '@/hooks/disputes/useDisputeForm';
import { useTransactionTitle } from '@/hooks/transactions/useTransactionTitle';

interface DisputeFieldsProps {
  row: WalletTransaction;
  disputeForm: DisputeFormState;
}

export function DisputeFields({
  row,
  disputeForm: { form, openDispute },
}: DisputeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const getTitle = useTransactionTitle();
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <>
      <ListRow
        leading={<TransactionIcon row={row} />}
        title={getTitle(row).title}
        subtitle={formatDateTime(row.createdAt)}
        amount={formatMoney(row.amountCents)}
      />
      <SectionHeader title={t('disputes.form.reasonTitle')} />
      <RowGroup>
        {disputeReasonSchema.options.map((reason) => (
          <OptionRow
            key={reason}
            title={t(`disputes.reasons.${reason}`)}
            isSelected={reason === field.value}
            isDisabled={openDispute.isPending}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </RowGroup>
      <InlineMessage message={fieldState.error && t('disputes.form.reasonMissing')} />
      <FormTextField
        control={form.control}
        name="details"
        label={t('disputes.form.detailsLabel')}
        invalidMessage={t('disputes.form.detailsInvalid')}
        multiline
        maxLength={MAX_DISPUTE_DETAILS_LENGTH}
        readOnly={openDispute.isPending}
      />
      <ZeroLiabilityNote />
    </>
  );
}
