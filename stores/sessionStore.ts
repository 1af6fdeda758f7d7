import type { Language } from '@/domain/language';
import { createPersistedStore } from './createPersistedStore';

export interface Session {
  memberId: string;
  employerId: string;
  /** The normalized contact with which the member signs in. */
  contact: string;
  /** The `auth_time` claim in epoch milliseconds. */
  authTimeMs: number;
  /** When the server last accepted the password, by the phone's clock. */
  passwordEnteredAtMs: number | null;
  /** A copy of `member.hasPassword`, which navigation needs before the member has loaded. */
  hasPassword: boolean;
  /** The invitation with which this session began, if it began with a sign-up. */
  acceptedInvitationCode: string | null;
  /** True from sign-up until the app has opened Activate card. */
  isCardActivationDue: boolean;
  biometricUnlock: 'notOffered' | 'off' | 'on';
  /** A chosen language that is not yet in the member's preferences. */
  unsavedLanguage: Language | null;
}

export type SignOutReason =
  'requested' | 'revoked' | 'passwordChanged' | 'accountClosed' | 'signUpCancelled';

interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
}

/**
 * Who is signed in. Firebase Auth keeps the tokens in secure storage, but reports its user only after
 * a network request; this copy lets Home render from the cache before that.
 */
export const useSessionStore = createPersistedStore<SessionState>('session', {
  session: null,
  signOutReason: null,
});

/** Does nothing while signed out. */
export function updateSession(changes: Partial<Session>): void {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
}
