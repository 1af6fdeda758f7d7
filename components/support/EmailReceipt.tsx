import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  CopyableDetailRow,
  EmptyState,
  navigateBack,
  RowGroup,
  Screen,
  SunIllustration,
} from '@/components/common';
import type { ResponseOf } from '@/domain/api';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { HelpHeader } from './HelpHeader';

interface EmailReceiptProps {
  receipt: ResponseOf<'sendSupportEmail'>;
  onWriteAnother: () => void;
}

export function EmailReceipt({ receipt, onWriteAnother }: EmailReceiptProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('support.email.sentTitle'));

  return (
    <Screen
      header={<HelpHeader tab="email" />}
      footer={
        <>
          <Button label={t('common.done')} onPress={navigateBack} />
          <Button variant="text" label={t('support.email.writeAnother')} onPress={onWriteAnother} />
        </>
      }
    >
      <EmptyState
        illustration={<SunIllustration isRising hasCheck />}
        title={t('support.email.sentTitle')}
        message={t('support.email.replyToAccount', { email: receipt.replyToEmail })}
        style={styles.summary}
      />
      <RowGroup>
        <CopyableDetailRow label={t('support.email.referenceLabel')} value={receipt.reference} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: 0 } });
