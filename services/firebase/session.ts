import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type Unsubscribe,
  type UserCredential,
} from 'firebase/auth';
import { getAuthEmail } from '@/domain/contact';
import { parseRefusal, RefusalError, type ErrorCode } from '@/domain/errors';
import { clearPendingRequests } from '@/stores/pendingRequestStore';
import { useSessionStore, type SignOutReason } from '@/stores/sessionStore';
import type { FirebaseClient } from './client';

const errorCodeByAuthCode: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'credentials_invalid',
  'auth/invalid-email': 'credentials_invalid',
  'auth/user-disabled': 'credentials_invalid',
  'auth/user-not-found': 'credentials_invalid',
  'auth/wrong-password': 'credentials_invalid',
  'auth/too-many-requests': 'rate_limited',
};

function parseAuthError(error: unknown): RefusalError {
  const errorCode = error instanceof FirebaseError ? errorCodeByAuthCode[error.code] : undefined;
  return errorCode ? new RefusalError(errorCode, String(error)) : parseRefusal(error);
}

/** Stores the session that `signIn` produces. A user who is not a member is signed out again. */
async function startSession(
  { auth }: FirebaseClient,
  signIn: Promise<UserCredential>,
): Promise<void> {
  try {
    const { user } = await signIn;
    const { claims } = await user.getIdTokenResult();
    if (claims.role !== 'member') {
      await signOut(auth);
      throw new RefusalError('permission_denied', `User ${user.uid} does not have the role member`);
    }
    const session = {
      memberId: user.uid,
      employerId: String(claims.employerId),
      authTimeMs: Number(claims.auth_time) * 1000,
    };
    await useSessionStore.setState({ session, signOutReason: null });
  } catch (error) {
    throw parseAuthError(error);
  }
}

/** `contact` is normalized. */
export function signInWithPassword(
  firebase: FirebaseClient,
  contact: string,
  password: string,
): Promise<void> {
  return startSession(
    firebase,
    signInWithEmailAndPassword(firebase.auth, getAuthEmail(contact), password),
  );
}

/** Signs out. `QueryCacheProvider` erases the cached data when the session becomes null. */
export async function endSession(
  { auth }: FirebaseClient,
  signOutReason: SignOutReason,
): Promise<void> {
  if (!useSessionStore.getState().session) return;
  await Promise.all([
    useSessionStore.setState({ session: null, signOutReason }),
    clearPendingRequests(),
    signOut(auth),
  ]);
}

/** Ends the stored session or the Firebase Auth session when the other one is gone. */
export function synchronizeSession(firebase: FirebaseClient): Unsubscribe {
  let isRestoredUser = true;
  return onAuthStateChanged(firebase.auth, (user) => {
    if (!user) void endSession(firebase, 'revoked');
    // The iOS keychain outlasts an uninstall. Its tokens must not sign a new installation in.
    if (user && isRestoredUser && !useSessionStore.getState().session) void signOut(firebase.auth);
    isRestoredUser = false;
  });
}
