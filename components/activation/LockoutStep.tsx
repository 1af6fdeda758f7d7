import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, IconCircle, navigateBack, Panel } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { ActivationScreen } from './ActivationScreen';

interface LockoutStepProps {
  lockedUntil: Date;
  /** Such as "29:58". */
  remainingTime: string;
}

export function LockoutStep({ lockedUntil, remainingTime }: LockoutStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const title = t('activation.lockout.title');
  useAnnouncement(title);

  return (
    <ActivationScreen
      heading={{ title, message: t('activation.lockout.message') }}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('card.chatWithUs')}
            onPress={() => router.push('/help?tab=chat')}
          />
          <Button variant="text" label={t('common.notNow')} onPress={navigateBack} />
        </>
      }
    >
      <Panel
        accessible
        role="timer"
        // A screen reader gets the end time, which does not change every second.
        aria-label={t('activation.lockout.retryAt', { time: formatTime(lockedUntil) })}
        style={styles.timer}
      >
        <IconCircle icon={Timer} size={56} tone="warning" />
        <AppText variant="label" tone="muted" style={styles.label}>
          {t('activation.lockout.retryIn')}
        </AppText>
        <AppText variant="display" style={styles.digits}>
          {remainingTime}
        </AppText>
      </Panel>
    </ActivationScreen>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', paddingVertical: spacing.xxl },
  label: { paddingTop: spacing.lg },
  digits: { fontVariant: ['tabular-nums'] },
});
