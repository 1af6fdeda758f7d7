import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, ScreenHeader, SegmentedControl } from '@/components/common';
import { DiscardChangesSheet } from '@/components/navigation/DiscardChangesSheet';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { ETransferFormFields } from '@/components/transfers/ETransferFormFields';
import { MemberAmountForm } from '@/components/transfers/MemberAmountForm';
import { RecipientCard } from '@/components/transfers/RecipientCard';
import { RecipientLookupForm } from '@/components/transfers/RecipientLookupForm';
import { SendStepButton } from '@/components/transfers/SendStepButton';
import { TransferReviewSheet } from '@/components/transfers/TransferReviewSheet';
import { spacing } from '@/constants/layout';
import { useSendFlow } from '@/hooks/transfers/useSendFlow';

export default function SendRoute(): ReactElement {
  const { t } = useTranslation();
  const flow = useSendFlow();
  const { kind, lookup, review } = flow;

  const header = (
    <>
      <ScreenHeader title={t('transfers.title')} />
      <SegmentedControl
        options={[
          { value: 'member', label: t('transfers.tabs.member') },
          { value: 'etransfer', label: t('transfers.tabs.etransfer') },
        ]}
        value={kind}
        onChange={flow.setKind}
        style={styles.tabs}
      />
    </>
  );

  return (
    <Screen header={header} footer={<SendStepButton flow={flow} />} contentStyle={styles.content}>
      {!review.isSubmitted && <UnresolvedRequestBanner />}
      {kind === 'member' && !lookup.recipient && (
        <RecipientLookupForm lookup={lookup} onSelectETransfer={flow.switchToETransfer} />
      )}
      {kind === 'member' && lookup.recipient && (
        <>
          <RecipientCard recipient={lookup.recipient} onChange={lookup.clearRecipient} />
          <MemberAmountForm form={flow.memberTransfer} />
        </>
      )}
      {kind === 'etransfer' && <ETransferFormFields eTransfer={flow.eTransfer} />}
      <TransferReviewSheet review={review} />
      <DiscardChangesSheet hasChanges={flow.hasUnsentChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter, marginTop: spacing.xs },
  content: { paddingBottom: spacing.sm },
});
