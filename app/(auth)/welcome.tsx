import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '@/components/auth/BrandHeader';
import { InvitationForm } from '@/components/auth/InvitationForm';
import { QuestionLink } from '@/components/auth/QuestionLink';
import { AppText, Banner, Screen, SunIllustration } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useSavedSignUpStep, useSignUpResumption } from '@/hooks/auth/useSignUp';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';
import { useSessionStore } from '@/stores/sessionStore';

export default function WelcomeRoute(): ReactElement {
  const { t } = useTranslation();
  const linkedCode = String(useLocalSearchParams().code ?? '');
  const isAccountClosed = useSessionStore((state) => state.signOutReason === 'accountClosed');
  const isTall = useIsTallWindow();
  const hasLargeText = useHasLargeText();
  const hasSun = isAccountClosed ? isTall : !hasLargeText;
  useSignUpResumption(linkedCode);
  useSavedSignUpStep(null);

  // In large text the form is too tall for a footer, so it scrolls with the content.
  const form = (
    <>
      <InvitationForm key={linkedCode} initialCode={linkedCode} />
      <QuestionLink
        question={t('signUp.welcome.memberQuestion')}
        label={t('auth.signIn.submit')}
        onPress={() => router.push('/sign-in')}
      />
    </>
  );

  return (
    <Screen header={<BrandHeader />} contentStyle={styles.content} footer={!hasLargeText && form}>
      {isAccountClosed && (
        <Banner
          variant="positive"
          title={t('auth.signedOut.accountClosed.title')}
          message={t('auth.signedOut.accountClosed.message')}
        />
      )}
      {hasSun && <SunIllustration size={isAccountClosed ? 'medium' : 'hero'} isRising />}
      <AppText
        role="heading"
        variant={isTall ? 'display' : 'title'}
        align="center"
        style={styles.title}
      >
        {t('signUp.welcome.title')}
      </AppText>
      <AppText tone="muted" align="center">
        {t('signUp.welcome.description')}
      </AppText>
      {hasLargeText && form}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  title: { marginTop: spacing.md },
});
