import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SignUpProgress } from '@/components/auth/SignUpProgress';
import { StepHeading } from '@/components/auth/StepHeading';
import { ConfirmationSheet, Screen, ScreenHeader } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { formatContact } from '@/domain/contact';
import { useSession } from '@/hooks/auth/useSession';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useFirstPasswordForm } from '@/hooks/auth/useSignUp';

export default function SetPasswordRoute(): ReactElement {
  const { t } = useTranslation();
  const { contact } = useSession();
  const signOut = useSignOut();
  const { form, action, submitForm } = useFirstPasswordForm();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);

  return (
    <Screen
      hasGlow
      header={
        <ScreenHeader
          center={<SignUpProgress step="password" />}
          leftButton={action.isPending ? 'none' : 'close'}
          onBack={() => setIsLeaveSheetOpen(true)}
        />
      }
      footer={
        <SubmitButton label={t('signUp.password.submit')} action={action} onPress={submitForm} />
      }
    >
      <StepHeading
        title={t('signUp.password.title')}
        description={t('signUp.password.description', { contact: formatContact(contact) })}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        error={action.errorMessage}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={isLeaveSheetOpen}
        onClose={() => setIsLeaveSheetOpen(false)}
        onConfirm={() => signOut('signUpCancelled')}
        title={t('signUp.password.leaveTitle')}
        message={t('signUp.password.leaveMessage')}
        confirmLabel={t('signUp.password.leave')}
        cancelLabel={t('signUp.password.stay')}
      />
    </Screen>
  );
}
