import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, MenuRow, RowGroup, Screen, ScreenHeader, SkeletonRows } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { formatMonthTitle } from '@/domain/statements/months';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useStatementMonths } from '@/hooks/statements/useStatements';

export default function StatementsRoute(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const result = useStatementMonths();

  return (
    <Screen header={<ScreenHeader title={t('statements.title')} />}>
      {result.data && <OfflineBanner />}
      <Banner
        variant="accent"
        icon={BadgeCheck}
        title={t('statements.proofTitle')}
        message={t('statements.proofMessage')}
      />
      <QueryView result={result} skeleton={<SkeletonRows rowCount={3} />}>
        {(months) => (
          <RowGroup>
            {months.map((month, index) => (
              <MenuRow
                key={month}
                icon={FileText}
                title={formatMonthTitle(month, language)}
                value={index === 0 ? t('statements.inProgress') : undefined}
                hasChevron
                onPress={() => router.push(`/statements/${month}`)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
