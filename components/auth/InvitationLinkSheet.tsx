import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Sheet } from '@/components/common';
import { spacing } from '@/constants/layout';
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
    <Sheet
      isOpen={invitationCode !== null}
      onClose={dismissLink}
      title={t('signUp.signedIn.title')}
      footer={
        <>
          <Button label={t('signUp.signedIn.stay')} onPress={dismissLink} />
          <Button label={t('signUp.signedIn.signOut')} variant="text" onPress={openInvitation} />
        </>
      }
    >
      <AppText variant="detail" tone="muted" align="center" style={styles.message}>
        {t('signUp.signedIn.message', { contact: formatContact(contact) })}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: spacing.sm } });
