import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconCircle, Sheet } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useRequestText } from '@/hooks/requests/useRequestText';
import {
  isUnresolved,
  removePendingRequest,
  usePendingRequestStore,
} from '@/stores/pendingRequestStore';

/** Tells the member the outcome of a request whose screen was not visible when the server answered. */
export function RequestOutcomeSheet(): ReactElement {
  const { t } = useTranslation();
  const getRequestText = useRequestText();
  const request = usePendingRequestStore(({ requests }) =>
    requests.find((candidate) => !isUnresolved(candidate)),
  );
  const isCompleted = request?.status === 'completed';
  const title = t(isCompleted ? 'requests.completedTitle' : 'requests.cancelledTitle');

  function dismissOutcome(): void {
    if (request) void removePendingRequest(request.idempotencyKey);
  }

  return (
    <Sheet isOpen={request !== undefined} onClose={dismissOutcome} aria-label={title}>
      <View style={styles.summary}>
        <IconCircle
          icon={isCompleted ? Check : X}
          tone={isCompleted ? 'positive' : 'warning'}
          size={56}
        />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText tone="muted" align="center">
          {request && getRequestText(request)}
        </AppText>
      </View>
      <Button label={t('common.done')} onPress={dismissOutcome} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
