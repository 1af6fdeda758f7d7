import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Member } from '@/domain/members/member';
import { sumCents } from '@/domain/money';
import { calculateTakenCents } from '@/domain/pay/availability';
import type { PeriodEarnings } from '@/domain/pay/earnings';
import { calculatePaydayBreakdown } from '@/domain/pay/paydayBreakdown';
import { useFormatters } from '@/hooks/common/useFormatters';

/** The window width at which the three French labels fit side by side, at the default text size. */
const MIN_WIDTH_FOR_COLUMNS = 375;

interface PeriodTotalsProps {
  earnings: PeriodEarnings;
  memberStatus: Member['status'];
}

/** Three totals, as columns if they fit and otherwise as rows. */
export function PeriodTotals({ earnings, memberStatus }: PeriodTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;
  const { period, shifts, deposits } = earnings;
  const totals = [
    { name: 'deposits', cents: sumCents(deposits.map(({ amountCents }) => amountCents)) },
    { name: 'taken', cents: calculateTakenCents(period) },
    {
      name: period.status === 'settled' ? 'paid' : 'left',
      cents: calculatePaydayBreakdown(period, shifts, memberStatus).creditedCents,
    },
  ] as const;

  return (
    <View style={[styles.totals, hasColumns && styles.sideBySide]}>
      {totals.map(({ name, cents }) => (
        <View key={name} accessible style={!hasColumns && styles.sideBySide}>
          <AppText variant="caption" tone="muted">
            {t(`earnings.totals.${name}`)}
          </AppText>
          <AppText variant="detail" weight="semibold" style={!hasColumns && styles.rowValue}>
            {formatMoney(cents)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { rowGap: spacing.sm },
  rowValue: { marginLeft: 'auto' },
  sideBySide: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
