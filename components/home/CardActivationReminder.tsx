import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { Member } from '@/domain/members/member';

/** Draws nothing unless `member` has a card to activate. */
export function CardActivationReminder({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  if (!member.pendingCardId) return null;

  return (
    <Banner
      icon={CreditCard}
      title={t(
        member.currentCardId ? 'home.activateCard.replacementTitle' : 'home.activateCard.title',
      )}
      message={t('home.activateCard.message')}
      action={{
        label: t('home.activateCard.action'),
        onPress: () => router.navigate('/card/activate'),
      }}
    />
  );
}
