import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Amount,
  AppText,
  Badge,
  CopyableDetailRow,
  DetailRow,
  RowGroup,
  Skeleton,
  SkeletonGroup,
  SunIllustration,
} from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import type { Advance } from '@/domain/pay/advance';
import { calculateRepaymentCents } from '@/domain/pay/advanceRequest';
import { formatReference } from '@/domain/transactions/reference';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';

interface AdvanceReceiptProps {
  advance: Advance;
  /** True directly after the confirmation, and false for a receipt opened from history. */
  isNew: boolean;
}

export function AdvanceReceipt({ advance, isNew }: AdvanceReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateTime } = useFormatters();
  const isDeducted = advance.status === 'deducted';
  const repaymentCents = calculateRepaymentCents(advance);
  const isAllInWallet = isNew && repaymentCents === 0;
  const caption = t(
    isAllInWallet ? 'pay.receipt.inWallet' : `pay.receipt.sources.${advance.source}`,
  );
  useAnnouncement(isNew ? `${formatMoney(advance.amountCents)} ${caption}` : null);

  return (
    <View style={styles.receipt}>
      <SunIllustration size={isNew ? 'large' : 'small'} isRising={isNew} hasCheck />
      <View accessible role="heading">
        <Amount cents={advance.amountCents} align="center" />
        <AppText variant="section" align="center">
          {caption}
        </AppText>
      </View>
      <RowGroup>
        {!isNew && (
          <DetailRow
            label={t('pay.receipt.status')}
            value={
              <Badge
                label={t(isDeducted ? 'pay.receipt.deducted' : 'pay.receipt.notDeducted')}
                tone={isDeducted ? 'positive' : 'accent'}
              />
            }
          />
        )}
        {!isNew && (
          <DetailRow label={t('pay.receipt.date')} value={formatDateTime(advance.createdAt)} />
        )}
        {repaymentCents > 0 && (
          <DetailRow
            label={t('transactions.kinds.shortfall_repayment')}
            value={formatMoney(-repaymentCents)}
          />
        )}
        <DetailRow
          label={t(isNew ? 'pay.receipt.newBalance' : 'pay.receipt.balanceAfter')}
          value={formatMoney(advance.balanceAfterCents)}
        />
        <DetailRow label={t('pay.fee')} value={formatMoney(0)} />
        <DetailRow
          label={t('pay.deductedOnPayday')}
          value={formatDate(advance.payday, 'weekdayMonthDay')}
        />
        <CopyableDetailRow label={t('pay.receipt.reference')} value={formatReference(advance.id)} />
      </RowGroup>
    </View>
  );
}

export function AdvanceReceiptSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.receipt, styles.centered]}>
      <Skeleton width={112} height={112} radius={radii.pill} />
      <Skeleton width={180} height={80} radius={radii.field} />
      <Skeleton height={280} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  receipt: { flexGrow: 1, gap: spacing.xxl, justifyContent: 'center' },
  centered: { alignItems: 'center' },
});
