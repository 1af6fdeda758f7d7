import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { NotificationKind } from '@/domain/notifications/notification';
import { NotificationKindSwitch } from './NotificationKindSwitch';

const kindGroups = [
  { name: 'pay', kinds: ['pay_available', 'deposit', 'payday'] },
  { name: 'card', kinds: ['purchase', 'decline', 'cashback'] },
  { name: 'transfers', kinds: ['transfer_received', 'etransfer_outcome'] },
  { name: 'support', kinds: ['support_reply', 'dispute_outcome'] },
] as const;

export function NotificationSwitches({
  mutedKinds,
}: {
  mutedKinds: NotificationKind[];
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.groups}>
      {kindGroups.map(({ name, kinds }) => (
        <View key={name} style={styles.group}>
          <SectionHeader variant="label" title={t(`notifications.settings.groups.${name}`)} />
          <RowGroup>
            {kinds.map((kind) => (
              <NotificationKindSwitch key={kind} kind={kind} mutedKinds={mutedKinds} />
            ))}
          </RowGroup>
        </View>
      ))}
      <AppText variant="caption" tone="muted">
        {t('notifications.settings.footnote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.xl }, group: { gap: spacing.sm } });
