import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, Banner, DetailRow, RowGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import type { AdvanceQuote } from '@/hooks/pay/useAdvanceConfirmation';
import { PaydayPreview } from './PaydayPreview';

interface AdvanceTermsProps {
  quote: AdvanceQuote;
  /** The line above the amount. */
  caption: string;
}

/** Everything that the member agrees to by confirming `quote`. */
export function AdvanceTerms({ quote, caption }: AdvanceTermsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatMoney, formatDate } = useFormatters();
  const { amountCents, repaymentCents, summary } = quote;
  // Large text would push these out of view, so they then come first.
  const termRows = (
    <RowGroup variant="plain" style={styles.rows}>
      <DetailRow
        label={t('pay.deductedOnPayday')}
        value={formatDate(summary.currentPeriod.payday, 'weekdayMonthDay')}
      />
      <DetailRow label={t('pay.fee')} value={formatMoney(0)} valueTone="positive" />
    </RowGroup>
  );

  return (
    <>
      <View accessible>
        <AppText variant="label" tone="muted" align="center">
          {caption}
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
