import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, Banner, DetailRow, RowGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { previewSettlement } from '@/domain/pay/advanceRequest';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';
import type { AdvanceQuote } from '@/hooks/pay/useAdvanceConfirmation';
import { PaydayPreview } from './PaydayPreview';

/** Everything that the member agrees to by confirming `quote`. */
export function AdvanceTerms({ quote }: { quote: AdvanceQuote }): ReactElement {
  const { t } = useTranslation();
  const isTall = useIsTallWindow();
  const hasLargeText = useHasLargeText();
  const { formatMoney, formatDate } = useFormatters();
  const { amountCents, repaymentCents, summary } = quote;
  const { carryoverCents } = previewSettlement(summary.currentPeriod, amountCents);
  // Large text would push `termRows` out of view, so they then precede the preview.
  const termRows = (
    <RowGroup variant="plain" style={styles.rows}>
      <DetailRow label={t('pay.fee')} value={formatMoney(0)} valueTone="positive" />
      <DetailRow
        label={t('pay.deductedOnPayday')}
        value={formatDate(summary.currentPeriod.payday, 'weekdayMonthDay')}
      />
    </RowGroup>
  );

  return (
    <>
      <View accessible>
        <AppText variant="label" tone="muted" align="center">
          {t(repaymentCents > 0 ? 'pay.confirmation.takingNow' : 'pay.confirmation.destination')}
        </AppText>
        <Amount cents={amountCents} size={isTall ? 'medium' : 'small'} align="center" />
      </View>
      {repaymentCents > 0 && (
        <Banner
          variant="warning"
          title={t('pay.confirmation.shortfallNote', { amount: formatMoney(repaymentCents) })}
          message={t('pay.confirmation.shortfallRemainder', {
            amount: formatMoney(amountCents - repaymentCents),
          })}
        />
      )}
      {carryoverCents > 0 && (
        <Banner
          variant="warning"
          title={t('pay.confirmation.carryoverNote', { amount: formatMoney(carryoverCents) })}
        />
      )}
      <View>
        {hasLargeText && termRows}
        <PaydayPreview period={summary.currentPeriod} amountCents={amountCents} />
        {!hasLargeText && termRows}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
