import { isDeepStrictEqual } from 'node:util';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { RequestOf, ResponseOf } from '@/domain/api';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { assignRole } from '../members/assignRole';
import { assertEmployerExists } from './assertEmployerExists';
import { findStaffCandidate } from './findStaffCandidate';
import { revokeStaffSessions } from './staffSessions';

/** Gives `email` its one staff role. Until the user has a password, each call emails a link to set it. */
export async function grantRole(
  dependencies: Dependencies,
  caller: StaffCaller,
  { email, ...claims }: RequestOf<'grantRole'>,
): Promise<ResponseOf<'grantRole'>> {
  const { auth, database } = dependencies;
  if (claims.role === 'employerAdmin') await assertEmployerExists(database, claims.employerId);
  const existingUser = await findStaffCandidate(dependencies, caller, email);

  const user = existingUser?.customClaims?.role
    ? existingUser
    : await replaceUser(auth, email, existingUser);
  if (user.customClaims?.role && !isDeepStrictEqual({ ...user.customClaims }, claims)) {
    await revokeStaffSessions(dependencies, user.uid, email);
  }
  await assignRole(auth, user.uid, claims);

  const hasPassword = user.providerData.some(({ providerId }) => providerId === 'password');
  if (!hasPassword) await sendPasswordLink(dependencies, email);
  return { userId: user.uid, isPasswordLinkSent: !hasPassword };
}

/** Anyone can register an Auth user with any email, so `unverifiedUser` is deleted, never promoted. */
async function replaceUser(
  auth: Auth,
  email: string,
  unverifiedUser: UserRecord | undefined,
): Promise<UserRecord> {
  if (unverifiedUser) await auth.deleteUser(unverifiedUser.uid);
  return auth.createUser({ email });
}

/** Bypasses the outbox, so that the link is never stored. */
async function sendPasswordLink(dependencies: Dependencies, email: string): Promise<void> {
  const link = await dependencies.auth.generatePasswordResetLink(email);
  await dependencies.email.sendEmail({
    to: email,
    subject: 'Your Sunup staff account / Votre compte d’administration Sunup',
    body: [
      'You now have a Sunup staff account. Choose your password with this link.',
      'Vous avez maintenant un compte d’administration Sunup. Choisissez votre mot de passe à l’aide de ce lien.',
      link,
    ].join('\n\n'),
  });
}
