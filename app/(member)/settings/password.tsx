import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExistingPasswordField } from '@/components/auth/ExistingPasswordField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { AppText, navigateBack, Screen, ScreenHeader, TextLink } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { spacing } from '@/constants/layout';
import { usePasswordErrorMessage } from '@/hooks/auth/usePasswordErrorMessage';
import { useChangePasswordForm } from '@/hooks/settings/useChangePasswordForm';

export default function ChangePasswordRoute(): ReactElement {
  const { t } = useTranslation();
  const { form, action, submitForm } = useChangePasswordForm(navigateBack);
  const currentPasswordError = usePasswordErrorMessage(action);

  return (
    <Screen
      header={<ScreenHeader title={t('settings.password.title')} />}
      footer={
        <SubmitButton label={t('auth.newPassword.save')} action={action} onPress={submitForm} />
      }
    >
      <AppText tone="muted" style={styles.description}>
        {t('settings.password.description')}
      </AppText>
      <ExistingPasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        error={currentPasswordError}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={action.reset}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        error={currentPasswordError ? null : action.errorMessage}
        onSubmitEditing={submitForm}
      />
      <TextLink
        label={t('auth.signIn.forgotPassword')}
        onPress={() => router.replace('/settings/reset-password')}
        style={styles.link}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginVertical: spacing.sm },
  link: { alignSelf: 'flex-start' },
});
