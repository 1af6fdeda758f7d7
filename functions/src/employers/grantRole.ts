import { isDeepStrictEqual } from 'node:util';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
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
  let user = await findStaffCandidate(dependencies, caller, email);

  if (!user?.customClaims?.role) {
    // Anyone can register an Auth user with any email, so one without a role is never promoted.
    if (user) await auth.deleteUser(user.uid);
    user = await auth.createUser({ email });
  } else if (!isDeepStrictEqual({ ...user.customClaims }, claims)) {
    await revokeStaffSessions(dependencies, user.uid, email);
  }
  await assignRole(auth, user.uid, claims);

  const hasPassword = user.providerData.some(({ providerId }) => providerId === 'password');
  if (!hasPassword) await sendPasswordLink(dependencies, email);
  return { userId: user.uid, isPasswordLinkSent: !hasPassword };
}

/** Bypasses the outbox, so that the link is never stored. */
async function sendPasswordLink({ auth, email, logger }: Dependencies, to: string): Promise<void> {
  const subject = 'Your Sunup staff account / Votre compte d’administration Sunup';
  const paragraphs = [
    'You now have a Sunup staff account. Choose your password with this link.',
    'Vous avez maintenant un compte d’administration Sunup. Choisissez votre mot de passe à l’aide de ce lien.',
    await auth.generatePasswordResetLink(to),
  ];
  try {
    await email.sendEmail({ to, subject, body: paragraphs.join('\n\n') });
  } catch (error) {
    logger.error('Sending a staff password link failed', error);
    throw new RefusalError(
      'provider_unavailable',
      'The role is granted, but the password link was not sent; repeat the request',
    );
  }
}
