import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Unsubscribe,
  type UserCredential,
} from 'firebase/auth';
import type { InputOf } from '@/domain/api';
import { getAuthEmail } from '@/domain/contact';
import { parseRefusal, RefusalError, type ErrorCode } from '@/domain/errors';
import type { Language } from '@/domain/language';
import { unlockApp } from '@/stores/lockStore';
import { usePasswordChangeStore } from '@/stores/passwordChangeStore';
import { clearPendingRequests } from '@/stores/pendingRequestStore';
import { useSessionStore, type Session, type SignOutReason } from '@/stores/sessionStore';
import { clearSignUp } from '@/stores/signUpStore';
import type { FirebaseClient } from './client';

const errorCodeByAuthCode: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'credentials_invalid',
  'auth/invalid-email': 'credentials_invalid',
  'auth/user-disabled': 'credentials_invalid',
  'auth/user-not-found': 'credentials_invalid',
  'auth/wrong-password': 'credentials_invalid',
  'auth/too-many-requests': 'rate_limited',
};

const sessionDefaults = {
  passwordEnteredAtMs: null,
  acceptedInvitationCode: null,
  isCardActivationDue: false,
  biometricUnlock: 'notOffered',
  unsavedLanguage: null,
} satisfies Partial<Session>;

function parseAuthError(error: unknown): RefusalError {
  const errorCode = error instanceof FirebaseError ? errorCodeByAuthCode[error.code] : undefined;
  return errorCode ? new RefusalError(errorCode, String(error)) : parseRefusal(error);
}

/**
 * Stores the session that `signIn` produces, or renews the stored one of the same member. A user who
 * is not a member is signed out again.
 */
async function startSession(
  { auth }: FirebaseClient,
  signIn: Promise<UserCredential>,
  fields: Pick<Session, 'contact' | 'hasPassword'> & Partial<Session>,
): Promise<void> {
  try {
    const { user } = await signIn;
    const { claims } = await user.getIdTokenResult();
    if (claims.role !== 'member') {
      await signOut(auth);
      throw new RefusalError('permission_denied', `User ${user.uid} does not have the role member`);
    }
    const storedSession = useSessionStore.getState().session;
    const session = {
      ...(storedSession?.memberId === user.uid ? storedSession : sessionDefaults),
      ...fields,
      memberId: user.uid,
      employerId: String(claims.employerId),
      authTimeMs: Number(claims.auth_time) * 1000,
    };
    await Promise.all([useSessionStore.setState({ session, signOutReason: null }), clearSignUp()]);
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
    { contact, hasPassword: true, passwordEnteredAtMs: Date.now() },
  );
}

/** Signs in with the token of `verifySignUpCode`, which is issued only to a member with no password. */
export function signInNewMember(
  firebase: FirebaseClient,
  { contact, invitationCode, language }: InputOf<'requestSignUpCode'> & { language: Language },
  customToken: string,
): Promise<void> {
  return startSession(firebase, signInWithCustomToken(firebase.auth, customToken), {
    contact,
    hasPassword: false,
    acceptedInvitationCode: invitationCode,
    isCardActivationDue: true,
    unsavedLanguage: language,
  });
}

/** Signs out. `QueryCacheProvider` erases the cached data when the session becomes null. */
export async function endSession(
  { auth }: FirebaseClient,
  signOutReason: SignOutReason,
): Promise<void> {
  if (!useSessionStore.getState().session) return;
  unlockApp();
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
    const isPasswordChanging = usePasswordChangeStore.getState().isInProgress;
    if (!user && !isPasswordChanging) void endSession(firebase, 'revoked');
    // The iOS keychain outlasts an uninstall. Its tokens must not sign a new installation in.
    if (user && isRestoredUser && !useSessionStore.getState().session) void signOut(firebase.auth);
    isRestoredUser = false;
  });
}
