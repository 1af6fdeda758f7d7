import { router } from 'expo-router';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Sheet } from '@/components/common';
import type { PasswordPrompt } from '@/hooks/security/usePasswordConfirmation';
import { PasswordPromptForm } from './PasswordPromptForm';

interface PasswordConfirmationSheetProps extends PasswordPrompt {
  /** Says what the password will authorize. */
  message?: string;
  submitLabel?: string;
  onForgotPassword?: () => void;
}

export function PasswordConfirmationSheet({
  isOpen,
  onClose,
  onConfirmed,
  message,
  submitLabel,
  onForgotPassword = () => router.push('/settings/reset-password'),
}: PasswordConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  // The form keeps its last props while the sheet closes. A response in that time must not confirm.
  const isOpenRef = useRef(isOpen);
  useLayoutEffect(() => {
    isOpenRef.current = isOpen;
  }, [isOpen]);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('security.passwordPrompt.title')}>
      <AppText variant="detail" tone="muted" align="center">
        {message ?? t('security.passwordPrompt.description')}
      </AppText>
      <PasswordPromptForm
        submitLabel={submitLabel ?? t('security.passwordPrompt.submit')}
        onConfirmed={() => {
          if (isOpenRef.current) onConfirmed();
        }}
        onForgotPassword={() => {
          onClose();
          onForgotPassword();
        }}
      />
    </Sheet>
  );
}
