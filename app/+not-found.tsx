import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/common';
import { useSessionStore } from '@/stores/sessionStore';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  const session = useSessionStore((state) => state.session);
  const memberPath = session?.hasPassword ? '/' : '/set-password';

  return (
    <Screen>
      <EmptyState
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
        action={{
          label: t('navigation.notFoundAction'),
          onPress: () => router.dismissTo(session ? memberPath : '/welcome'),
        }}
      />
    </Screen>
  );
}
