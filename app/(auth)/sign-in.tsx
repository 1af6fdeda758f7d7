import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '@/components/auth/BrandHeader';
import { ContactField } from '@/components/auth/ContactField';
import { ExistingPasswordField } from '@/components/auth/ExistingPasswordField';
import { QuestionLink } from '@/components/auth/QuestionLink';
import { StepHeading } from '@/components/auth/StepHeading';
import { Banner, Screen, TextLink } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useSessionStore } from '@/stores/sessionStore';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { form, action, submitForm } = useSignInForm();
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const isRateLimited = action.refusal?.errorCode === 'rate_limited';

  function openPasswordReset(): void {
    router.push({ pathname: '/forgot-password', params: { contact: form.getValues('contact') } });
  }

  const resetAction = { label: t('auth.signIn.resetPassword'), onPress: openPasswordReset };
  const invitationLink = (
    <QuestionLink
      question={t('auth.signIn.newMemberQuestion')}
      label={t('auth.signIn.enterInvitation')}
      onPress={() => router.dismissTo('/welcome')}
    />
  );

  return (
    <Screen
      hasGlow
      header={<BrandHeader />}
      footer={
        <>
          <SubmitButton label={t('auth.signIn.submit')} action={action} onPress={submitForm} />
          {!hasLargeText && invitationLink}
        </>
      }
    >
      <StepHeading title={t('auth.signIn.title')} description={t('auth.signIn.description')} />
      {(signOutReason === 'revoked' || signOutReason === 'passwordChanged') && (
        <Banner
          variant="warning"
          title={t(`auth.signedOut.${signOutReason}.title`)}
          message={t(`auth.signedOut.${signOutReason}.message`)}
          action={signOutReason === 'passwordChanged' ? resetAction : undefined}
        />
      )}
      <ContactField
        control={form.control}
        name="contact"
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={action.reset}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <ExistingPasswordField
        control={form.control}
        name="password"
        error={isRateLimited ? t('auth.signIn.tooManyAttempts') : action.errorMessage}
        enterKeyHint="go"
        onChange={action.reset}
        onSubmitEditing={submitForm}
      />
      <TextLink
        label={t('auth.signIn.forgotPassword')}
        onPress={openPasswordReset}
        style={styles.link}
      />
      {hasLargeText && invitationLink}
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
