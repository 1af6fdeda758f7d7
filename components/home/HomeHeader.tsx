import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Skeleton } from '@/components/common';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { maxFontScales } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';
import { getFirstName } from '@/domain/members/names';
import { useMember } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/common/useNow';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour < 5 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const dayPeriod = useNow(getDayPeriod);
  const displayName = useMember().data?.displayName ?? '';

  return (
    <View style={styles.header}>
      {displayName ? (
        <Avatar name={displayName} />
      ) : (
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
      )}
      <View accessible role="heading" style={styles.greeting}>
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={maxFontScales.heading}>
          {t(`home.greeting.${dayPeriod}`)}
        </AppText>
        <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.heading}>
          {getFirstName(displayName)}
        </AppText>
      </View>
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
  },
  greeting: { flex: 1 },
});
