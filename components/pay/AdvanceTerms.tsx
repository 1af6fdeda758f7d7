import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, Banner, DetailRow, RowGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { AdvanceQuote } from '@/hooks/pay/useAdvanceConfirmation';
import { PaydayPreview } from './PaydayPreview';

/** Everything that the member agrees to by confirming `quote`. */
export function AdvanceTerms({ quote }: { quote: AdvanceQuote }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { amountCents, repaymentCents, summary } = quote;

  return (
    <>
      <View accessible>
        <AppText variant="label" tone="muted" align="center">
          {t(repaymentCents > 0 ? 'pay.confirmation.takingNow' : 'pay.confirmation.destination')}
        </AppText>
        <Amount cents={amountCents} align="center" />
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
      <View>
        <PaydayPreview period={summary.currentPeriod} amountCents={amountCents} />
        <RowGroup variant="plain" style={styles.rows}>
          <DetailRow
            label={t('pay.deductedOnPayday')}
            value={formatDate(summary.currentPeriod.payday, 'weekdayMonthDay')}
          />
          <DetailRow label={t('pay.fee')} value={formatMoney(0)} valueTone="positive" />
        </RowGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
