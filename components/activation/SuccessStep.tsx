import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardFace } from '@/components/card/CardFace';
import { CardStatusBadge } from '@/components/card/CardStatusBadge';
import { ManualWalletSheet } from '@/components/card/ManualWalletSheet';
import { AppText, Button, navigateHome, Screen } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { spacing } from '@/constants/layout';
import type { Card } from '@/domain/card/card';
import { useMember } from '@/hooks/account/useAccount';
import { useMobileWallet } from '@/hooks/card/useMobileWallet';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

/** Confirms the activation, offers the mobile wallet, and leads to Home. */
export function SuccessStep({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const cardholderName = useMember().data?.displayName ?? '';
  const mobileWallet = useMobileWallet(card.id, navigateHome);
  useAnnouncement(t('activation.success.title'));

  function finishManualSteps(): void {
    mobileWallet.closeManualSteps();
    navigateHome();
  }

  return (
    <Screen
      hasGlow
      contentStyle={styles.content}
      footer={
        <>
          <SubmitButton
            label={t('card.mobileWallet.add')}
            action={mobileWallet}
            onPress={mobileWallet.addCard}
          />
          <Button variant="text" label={t('common.notNow')} onPress={navigateHome} />
        </>
      }
    >
      <CardFace status="active" last4={card.last4} cardholderName={cardholderName} />
      <CardStatusBadge status="active" />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {t('activation.success.title')}
        </AppText>
        <AppText tone="muted" align="center">
          {t('activation.success.message')}
        </AppText>
      </View>
      <ManualWalletSheet isOpen={mobileWallet.areManualStepsOpen} onClose={finishManualSteps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  text: { gap: spacing.sm, paddingTop: spacing.lg },
});
