import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InlineMessage, Spinner } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PagedList } from '@/hooks/queries/usePagedLiveQuery';

/** The state of the items beyond the end of a paged list. */
export function PagedListFooter({ list }: { list: PagedList<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { nextPage, loadNextPage } = list;

  return (
    <View style={styles.footer}>
      {nextPage === 'loading' && <Spinner />}
      {nextPage === 'offline' && (
        <InlineMessage tone="muted" icon={WifiOff} message={t('connection.olderItemsOffline')} />
      )}
      {nextPage === 'error' && <InlineMessage message={t('common.loadFailedTitle')} />}
      {(nextPage === 'available' || nextPage === 'error') && (
        <Button variant="text" label={t('connection.loadOlderItems')} onPress={loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingVertical: spacing.md },
});
