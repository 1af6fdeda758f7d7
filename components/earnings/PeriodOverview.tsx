import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Skeleton } from '@/components/common';
import { radii } from '@/constants/layout';
import { calculateDailyWages, sumApprovedHours, type PeriodEarnings } from '@/domain/pay/earnings';
import type { PaySummary } from '@/domain/pay/paySummary';
import { DailyWagesChart } from './DailyWagesChart';
import { PeriodTotals } from './PeriodTotals';
import { PeriodWages } from './PeriodWages';

interface PeriodOverviewProps {
  earnings: PeriodEarnings;
  summary: PaySummary;
}

export function PeriodOverview({ earnings, summary }: PeriodOverviewProps): ReactElement {
  const { period, shifts } = earnings;
  const { today, member } = summary;

  return (
    <View style={styles.overview}>
      <PeriodWages period={period} today={today} approvedHours={sumApprovedHours(shifts)} />
      <DailyWagesChart key={period.id} days={calculateDailyWages(period, shifts)} today={today} />
      <Divider />
      <PeriodTotals earnings={earnings} memberStatus={member.status} />
    </View>
  );
}

export function PeriodOverviewSkeleton(): ReactElement {
  return (
    <View style={styles.overview}>
      <Skeleton width={170} height={60} radius={radii.field} />
      <Skeleton height={100} radius={radii.field} />
      <Skeleton height={36} radius={radii.field} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 14 } });
