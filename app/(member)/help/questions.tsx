import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen, ScreenHeader } from '@/components/common';
import { CommonQuestions } from '@/components/support/CommonQuestions';

export default function CommonQuestionsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('support.questions.title')} />}>
      <CommonQuestions />
      <Banner
        icon={MessagesSquare}
        title={t('support.questions.chatTitle')}
        action={{
          label: t('support.questions.chatAction'),
          onPress: () => router.dismissTo('/help?tab=chat'),
        }}
      />
    </Screen>
  );
}
