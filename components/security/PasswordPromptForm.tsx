import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExistingPasswordField } from '@/components/auth/ExistingPasswordField';
import { Button } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { durationsMs } from '@/constants/motion';
import { usePasswordErrorMessage } from '@/hooks/auth/usePasswordErrorMessage';
import { usePasswordPromptForm } from '@/hooks/security/usePasswordPromptForm';

interface PasswordPromptFormProps {
  submitLabel: string;
  onConfirmed: () => void;
  onForgotPassword: () => void;
}

export function PasswordPromptForm({
  submitLabel,
  onConfirmed,
  onForgotPassword,
}: PasswordPromptFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, action, submitForm } = usePasswordPromptForm(onConfirmed);
  const passwordError = usePasswordErrorMessage(action);

  // Focus is delayed so that the sheet and keyboard animations do not overlap.
  useEffect(() => {
    const timeout = setTimeout(() => form.setFocus('password'), durationsMs.slow);
    return () => clearTimeout(timeout);
  }, [form]);

  return (
    <>
      <ExistingPasswordField
        control={form.control}
        name="password"
        error={passwordError ?? action.errorMessage}
        enterKeyHint="done"
        onChange={action.reset}
        onSubmitEditing={submitForm}
      />
      <SubmitButton label={submitLabel} action={action} onPress={submitForm} />
      <Button label={t('auth.signIn.forgotPassword')} variant="text" onPress={onForgotPassword} />
    </>
  );
}
