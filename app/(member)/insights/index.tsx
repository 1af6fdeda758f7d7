import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { InsightsOverview } from '@/components/insights/InsightsOverview';
import { InsightsSkeleton } from '@/components/insights/InsightsSkeleton';
import { PeriodControls } from '@/components/insights/PeriodControls';
import { QueryView } from '@/components/queries/QueryView';
import { useInsightPeriod } from '@/hooks/insights/useInsightPeriod';
import { useInsights } from '@/hooks/insights/useInsights';

export default function InsightsRoute(): ReactElement {
  const { t } = useTranslation();
  const selection = useInsightPeriod();
  const result = useInsights(selection.period);

  return (
    <Screen header={<ScreenHeader title={t('insights.title')} />}>
      {result.status === 'ready' && <OfflineBanner updatedAt={result.updatedAt} />}
      <PeriodControls selection={selection} />
      <QueryView result={result} skeleton={<InsightsSkeleton />}>
        {(insights) => <InsightsOverview period={selection.period} insights={insights} />}
      </QueryView>
    </Screen>
  );
}
