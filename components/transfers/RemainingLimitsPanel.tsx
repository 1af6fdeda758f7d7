import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, InlineMessage, ProgressBar, Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import {
  DAILY_LIMIT_CENTS,
  MONTHLY_LIMIT_CENTS,
  type RemainingLimits,
} from '@/domain/transfers/limits';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { QueryResult } from '@/hooks/queries/queryResult';

/** Shows what is left of the e-Transfer limits, or the full limits if the usage cannot be loaded. */
export function RemainingLimitsPanel({
  limits,
}: {
  limits: QueryResult<RemainingLimits>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();

  if (limits.status === 'loading') {
    return (
      <SkeletonGroup style={styles.panel}>
        <Skeleton height={18} />
        <Skeleton height={4} />
        <Skeleton height={16} width="50%" />
      </SkeletonGroup>
    );
  }

  if (limits.status !== 'ready') {
    const message = t('transfers.limits.unavailable', {
      daily: formatShortMoney(DAILY_LIMIT_CENTS),
      monthly: formatShortMoney(MONTHLY_LIMIT_CENTS),
    });
    return <InlineMessage tone="muted" message={message} />;
  }

  const { todayCents, monthCents } = limits.data;
  return (
    <View style={styles.panel}>
      <View accessible style={styles.row}>
        <AppText variant="label">{t('transfers.limits.today')}</AppText>
        <AppText variant="label" weight="semibold" style={styles.value}>
          {formatMoney(todayCents)}
        </AppText>
      </View>
      <ProgressBar progress={todayCents / DAILY_LIMIT_CENTS} label={t('transfers.limits.today')} />
      <AppText variant="caption" tone="muted">
        {t('transfers.limits.month', { amount: formatMoney(monthCents) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: spacing.xs },
  row: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  value: { marginLeft: 'auto' },
});
