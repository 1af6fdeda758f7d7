import type { RequestOf, ResponseOf } from '@/domain/api';
import { hasErrorCode, RefusalError } from '@/domain/errors';
import type { PublicCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { findMemberByContact } from '../members/memberContacts';
import { ensureAuthUser } from './authUser';
import { replacePassword } from './replacePassword';
import { checkVerificationCode, expireVerificationCode } from './verificationCodes';

/** Sets a new password and revokes every session. It also completes an interrupted sign-up. */
export async function resetPassword(
  dependencies: Dependencies,
  _caller: PublicCaller,
  { contact, verificationCode, password }: RequestOf<'resetPassword'>,
): Promise<ResponseOf<'resetPassword'>> {
  const scope = { purpose: 'password_reset', contact } as const;

  try {
    await checkVerificationCode(dependencies, scope, verificationCode);
  } catch (error) {
    if (!hasErrorCode(error, 'verification_code_expired', 'too_many_attempts')) throw error;
    // The contract of this callable has one error code for every unusable code.
    throw new RefusalError('verification_code_invalid', error.message, {
      attemptsRemaining: 0,
      reason: error.errorCode,
    });
  }
  const member = await findMemberByContact(dependencies.database, contact);
  if (!member) {
    throw new RefusalError('verification_code_invalid', 'verificationCode does not match');
  }

  await ensureAuthUser(dependencies.auth, member);
  await replacePassword(dependencies, member, password);
  await expireVerificationCode(dependencies, scope);
  return {};
}
