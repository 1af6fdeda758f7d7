import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import type { SearchOrigin } from '@/domain/atms/searchOrigin';
import { useAtmSearch } from '@/hooks/atms/useAtmSearch';
import { AtmList } from './AtmList';
import { AtmListSkeleton } from './AtmListSkeleton';

export function AtmResults({ origin }: { origin: SearchOrigin }): ReactElement {
  const { t } = useTranslation();
  const result = useAtmSearch(origin);

  return (
    <QueryView result={result} skeleton={<AtmListSkeleton title={t('atms.searching')} />}>
      {({ atms, searchedAt }) => (
        <>
          <OfflineBanner updatedAt={searchedAt} message={t('atms.savedResults')} />
          <AtmList atms={atms} />
        </>
      )}
    </QueryView>
  );
}
