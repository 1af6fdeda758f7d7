import { createPersistedStore } from './createPersistedStore';

export interface Session {
  memberId: string;
  employerId: string;
  /** The `auth_time` claim in epoch milliseconds. */
  authTimeMs: number;
}

export type SignOutReason = 'requested' | 'revoked';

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
