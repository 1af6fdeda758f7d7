import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, IconCircle, Panel, RowText } from '@/components/common';
import { spacing } from '@/constants/layout';
import { getLocalDate } from '@/domain/calendar';
import type { Dispute } from '@/domain/disputes/dispute';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useDispute } from '@/hooks/disputes/useDispute';

const appearanceByStatus = {
  open: { icon: Hourglass, tone: 'warning' },
  approved: { icon: ShieldCheck, tone: 'positive' },
  declined: { icon: ShieldX, tone: 'negative' },
} as const;

interface DisputeStatusProps {
  transactionId: string;
  /** From the row, so that it shows before the dispute has loaded, and offline. */
  status: Dispute['status'];
}

export function DisputeStatus({ transactionId, status }: DisputeStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { data: dispute } = useDispute(transactionId);

  function getOutcomeMessage(): string | null {
    if (status === 'open') return t('disputes.status.openMessage');
    if (dispute?.status !== status) return null;
    if (status === 'declined') return dispute.declineReason;
    return dispute.creditedCents > 0
      ? t('disputes.status.credited', { amount: formatMoney(dispute.creditedCents) })
      : t('disputes.status.alreadyRefunded');
  }

  return (
    <Panel style={styles.panel}>
      <View accessible style={styles.outcome}>
        {!hasLargeText && <IconCircle {...appearanceByStatus[status]} />}
        <RowText title={t(`disputes.status.${status}`)} subtitle={getOutcomeMessage()} />
      </View>
      {dispute && (
        <>
          <Divider />
          <View accessible style={styles.report}>
            <AppText variant="caption" tone="muted">
              {t('disputes.status.reportedOn', {
                date: formatDate(getLocalDate(dispute.createdAt)),
              })}
            </AppText>
            <AppText variant="detail" weight="medium">
              {t(`disputes.reasons.${dispute.reason}`)}
            </AppText>
            <AppText variant="label" tone="muted">
              {dispute.details}
            </AppText>
          </View>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  outcome: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  report: { gap: spacing.xxs },
});
