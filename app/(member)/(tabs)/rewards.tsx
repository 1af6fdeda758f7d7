import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, TabHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { RewardsOverview } from '@/components/rewards/RewardsOverview';
import { RewardsSkeleton } from '@/components/rewards/RewardsSkeleton';
import { spacing } from '@/constants/layout';
import { useRewardsSummary } from '@/hooks/rewards/useRewardsSummary';

export default function RewardsRoute(): ReactElement {
  const { t } = useTranslation();
  const result = useRewardsSummary();

  return (
    <Screen isTabScreen isScrollable={false} header={<TabHeader title={t('navigation.rewards')} />}>
      {result.status === 'ready' && (
        <OfflineBanner updatedAt={result.updatedAt} style={styles.banner} />
      )}
      <QueryView fillsScreen result={result} skeleton={<RewardsSkeleton />}>
        {(summary) => <RewardsOverview summary={summary} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
