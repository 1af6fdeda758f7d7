import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { formatInvitationCode, invitationCodeSchema } from '@/domain/auth/invitationCode';
import { useSessionStore } from '@/stores/sessionStore';

interface InvitationLink {
  invitationCode: string | null;
  dismissLink: () => void;
}

function findOtherInvitationCode(url: string | null): string | null {
  const { session } = useSessionStore.getState();
  if (!session || !url?.includes('/welcome?code=')) return null;

  const code = invitationCodeSchema.safeParse(formatInvitationCode(url)).data ?? null;
  // Android delivers the link of the sign-up again when it restores the app from recents.
  return code === session.acceptedInvitationCode ? null : code;
}

/** Reports an invitation link that is opened during a session, when the router ignores it. */
export function useSignedInInvitationLink(): InvitationLink {
  const [invitationCode, setInvitationCode] = useState(() =>
    findOtherInvitationCode(getLinkingURL()),
  );
  const isSignedOut = useSessionStore((state) => state.session === null);
  if (isSignedOut && invitationCode) setInvitationCode(null);

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => {
      const code = findOtherInvitationCode(url);
      if (code) setInvitationCode(code);
    });
    return () => subscription.remove();
  }, []);

  return { invitationCode, dismissLink: () => setInvitationCode(null) };
}
