import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineMessage, SwitchRow } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Card } from '@/domain/card/card';
import { useCardLock } from '@/hooks/card/useCardLock';

/** The lock switch of an `active` or `locked` card. It moves only once the server has confirmed. */
export function CardLockRow({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const lock = useCardLock();

  return (
    <View>
      <SwitchRow
        icon={Lock}
        title={t('card.lock.title')}
        subtitle={lock.disabledReason ?? t('card.lock.subtitle')}
        isOn={card.status === 'locked'}
        onChange={lock.submit}
        isPending={lock.isPending}
        isDisabled={lock.disabledReason !== null}
      />
      <InlineMessage message={lock.errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: spacing.md } });
