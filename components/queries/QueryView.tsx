import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, IconCircle } from '@/components/common';
import type { QueryResult } from '@/hooks/queries/queryResult';

interface QueryViewProps<Data> {
  result: QueryResult<Data>;
  /** A placeholder in the shape of the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `result`, or its loading, offline or error state. */
export function QueryView<Data>({ result, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();

  switch (result.status) {
    case 'ready':
      return children(result.data);
    case 'loading':
      return skeleton;
    case 'error':
      return <ErrorState onRetry={result.retry} />;
    case 'offline':
      return (
        <EmptyState
          title={t('connection.offline')}
          message={t('connection.notSaved')}
          illustration={<IconCircle icon={WifiOff} size={72} tone="warning" />}
        />
      );
  }
}
