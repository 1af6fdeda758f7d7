import { router } from 'expo-router';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common';
import { formatContact } from '@/domain/contact';
import { useSignedInInvitationLink } from '@/hooks/auth/useSignedInInvitationLink';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useSessionStore } from '@/stores/sessionStore';

/** Asks a signed-in member whether to sign out for the invitation link that was opened. */
export function InvitationLinkSheet(): ReactElement | null {
  const { t } = useTranslation();
  const contact = useSessionStore((state) => state.session?.contact);
  const signOut = useSignOut();
  const { invitationCode, dismissLink } = useSignedInInvitationLink();
  if (!contact) return null;

  async function openInvitation(): Promise<void> {
    await signOut('requested');
    router.replace(`/welcome?code=${invitationCode}`);
  }

  return (
    <ConfirmationSheet
      isOpen={invitationCode !== null}
      onClose={dismissLink}
      onConfirm={openInvitation}
      icon={UserRoundCheck}
      title={t('signUp.signedIn.title')}
      message={t('signUp.signedIn.message', { contact: formatContact(contact) })}
      confirmLabel={t('signUp.signedIn.signOut')}
      cancelLabel={t('signUp.signedIn.stay')}
    />
  );
}
