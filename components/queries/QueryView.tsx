import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, ErrorState, IconCircle } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { QueryResult } from '@/hooks/queries/queryResult';

interface QueryViewProps<Data> {
  result: QueryResult<Data>;
  /** A placeholder in the shape of the content. */
  skeleton: ReactNode;
  /** Pass true in a `Screen` that does not scroll. The error and offline states then scroll themselves. */
  fillsScreen?: boolean;
  children: (data: Data) => ReactNode;
}

function ScrollContainer({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

/** Renders the data of `result`, or its loading, offline or error state. */
export function QueryView<Data>({
  result,
  skeleton,
  fillsScreen = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const Container = fillsScreen ? ScrollContainer : Fragment;

  switch (result.status) {
    case 'ready':
      return children(result.data);
    case 'loading':
      return skeleton;
    case 'error':
      return (
        <Container>
          <ErrorState onRetry={result.retry} />
        </Container>
      );
    case 'offline':
      return (
        <Container>
          <EmptyState
            title={t('connection.offline')}
            message={t('connection.notSaved')}
            illustration={<IconCircle icon={WifiOff} size={72} tone="warning" />}
          />
        </Container>
      );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
