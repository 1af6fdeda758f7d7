import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Mail from 'lucide-react-native/icons/mail';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/common';
import { useUnreadReplyCount } from '@/hooks/support/useUnreadReplies';
import { SettingsSection } from './SettingsSection';

export function HelpSection(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadReplyCount();

  return (
    <SettingsSection title={t('settings.help.title')}>
      <MenuRow
        icon={MessagesSquare}
        title={t('settings.help.chat')}
        badge={count > 0 ? t('settings.help.unreadReplies', { count }) : undefined}
        onPress={() => router.push('/help?tab=chat')}
      />
      <MenuRow
        icon={Mail}
        title={t('settings.help.email')}
        onPress={() => router.push('/help?tab=email')}
      />
      <MenuRow
        icon={CircleQuestionMark}
        title={t('settings.help.questions')}
        onPress={() => router.push('/help/questions')}
      />
    </SettingsSection>
  );
}
