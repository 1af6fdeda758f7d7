import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, DetailRow, RowGroup } from '@/components/common';
import type { TransferDraft } from '@/domain/transfers/draft';
import { TRANSFER_FEE_CENTS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { RecipientCard } from './RecipientCard';

export function TransferDraftSummary({ draft }: { draft: TransferDraft }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <>
      <Amount cents={draft.amountCents} align="center" />
      <RecipientCard recipient={draft} />
      <RowGroup>
        {draft.kind === 'member' && draft.note !== null && (
          <DetailRow label={t('transfers.note.label')} value={draft.note} />
        )}
        {draft.kind === 'etransfer' && (
          <DetailRow label={t('transfers.receipt.question')} value={draft.securityQuestion} />
        )}
        {draft.kind === 'etransfer' && (
          <DetailRow label={t('transfers.form.answerLabel')} value={draft.securityAnswer} />
        )}
        <DetailRow label={t('transfers.receipt.fee')} value={formatMoney(TRANSFER_FEE_CENTS)} />
      </RowGroup>
    </>
  );
}
