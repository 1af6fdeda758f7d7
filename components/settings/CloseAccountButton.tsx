import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, InlineMessage } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { PasswordConfirmationSheet } from '@/components/security/PasswordConfirmationSheet';
import type { ServerAction } from '@/hooks/requests/useServerAction';
import { usePasswordConfirmation } from '@/hooks/security/usePasswordConfirmation';

export function CloseAccountButton({ action }: { action: ServerAction<void> }): ReactElement {
  const { t } = useTranslation();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const { runAfterConfirmation, sheetProps } = usePasswordConfirmation();

  function confirmClosure(): void {
    setIsConfirmationOpen(false);
    runAfterConfirmation(action.submit);
  }

  return (
    <>
      <InlineMessage message={action.errorMessage} align="center" />
      <SubmitButton
        label={t('settings.closeAccount.submit')}
        variant="destructive"
        action={action}
        onPress={() => setIsConfirmationOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        onConfirm={confirmClosure}
        icon={UserRoundX}
        title={t('settings.closeAccount.confirmTitle')}
        message={t('settings.closeAccount.confirmMessage')}
        confirmLabel={t('settings.closeAccount.confirm')}
        cancelLabel={t('settings.closeAccount.keep')}
        disabledReason={action.disabledReason}
        isDestructive
      />
      <PasswordConfirmationSheet {...sheetProps} />
    </>
  );
}
