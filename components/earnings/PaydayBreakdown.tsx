import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DetailRow, RowGroup, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Member } from '@/domain/members/member';
import type { PeriodEarnings } from '@/domain/pay/earnings';
import { calculatePaydayBreakdown, listPaydayNotes } from '@/domain/pay/paydayBreakdown';
import { useFormatters } from '@/hooks/common/useFormatters';

interface PaydayBreakdownProps {
  earnings: PeriodEarnings;
  memberStatus: Member['status'];
}

/** Traces a payday from wages to the credit. It draws nothing for a period without pay. */
export function PaydayBreakdown({
  earnings,
  memberStatus,
}: PaydayBreakdownProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { period, shifts } = earnings;
  const { lines, creditedCents } = calculatePaydayBreakdown(period, shifts, memberStatus);
  if (lines.every(({ amountCents }) => amountCents === 0)) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('earnings.breakdown.title', { payday: formatDate(period.payday) })} />
      <RowGroup>
        {lines.map(({ kind, amountCents }) => (
          <DetailRow
            key={kind}
            label={t(`earnings.breakdown.lines.${kind}`)}
            value={formatMoney(amountCents, { showPlusSign: kind !== 'wages' })}
          />
        ))}
        <DetailRow
          label={t(period.status === 'settled' ? 'earnings.totals.paid' : 'earnings.totals.left')}
          value={formatMoney(creditedCents)}
          isEmphasized
        />
      </RowGroup>
      <View style={styles.notes}>
        {listPaydayNotes(earnings, lines).map(({ kind, amountCents = 0 }) => (
          <AppText key={kind} variant="caption" tone="muted">
            {t(`earnings.breakdown.notes.${kind}`, { amount: formatMoney(amountCents) })}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
  notes: { gap: spacing.sm, paddingHorizontal: spacing.panel },
});
