import { useEffect } from 'react';
import type { Member } from '@/domain/members/member';
import { isSessionRevoked } from '@/domain/members/session';
import { useMember } from '@/hooks/account/useAccount';
import { useGateways } from '@/hooks/common/useGateways';
import { endSession } from '@/services/firebase/session';
import { usePasswordChangeStore } from '@/stores/passwordChangeStore';
import { updateSession, type SignOutReason } from '@/stores/sessionStore';
import { useSession } from './useSession';

function findRevocationReason(member: Member, authTimeMs: number): SignOutReason | null {
  if (!isSessionRevoked(member, new Date(authTimeMs))) return null;
  return member.status === 'closed' ? 'accountClosed' : 'passwordChanged';
}

/** Applies the live member document to the session: its revocation, and `hasPassword`. */
export function useSessionValidation(): void {
  const { firebase } = useGateways();
  const { authTimeMs } = useSession();
  const member = useMember().data;
  const isPasswordChanging = usePasswordChangeStore((state) => state.isInProgress);
  const revocationReason = member && findRevocationReason(member, authTimeMs);
  const hasPassword = member?.hasPassword;

  useEffect(() => {
    if (revocationReason && !isPasswordChanging) void endSession(firebase, revocationReason);
  }, [firebase, revocationReason, isPasswordChanging]);

  useEffect(() => {
    if (hasPassword !== undefined) updateSession({ hasPassword });
  }, [hasPassword]);
}
