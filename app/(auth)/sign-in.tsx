import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FormTextField, InlineMessage, Screen } from '@/components/common';
import { useSignInForm } from '@/hooks/auth/useSignInForm';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const { form, action: signIn, submitForm } = useSignInForm();

  return (
    <Screen
      hasGlow
      footer={
        <Button
          label={t('auth.signIn.submit')}
          onPress={submitForm}
          isPending={signIn.isPending}
          isDisabled={signIn.disabledReason !== null}
          disabledReason={signIn.disabledReason}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('auth.signIn.title')}
      </AppText>
      <FormTextField
        control={form.control}
        name="contact"
        label={t('auth.signIn.contactLabel')}
        invalidMessage={t('auth.signIn.contactInvalid')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        isPassword
        label={t('auth.signIn.passwordLabel')}
        invalidMessage={t('auth.signIn.passwordMissing')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <InlineMessage message={signIn.errorMessage} />
    </Screen>
  );
}
