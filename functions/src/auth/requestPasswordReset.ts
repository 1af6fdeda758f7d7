import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import type { PublicCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { findMemberByContact } from '../members/memberContacts';
import { messageTemplates } from './messageTemplates';
import { sendMessage } from './sendMessage';
import { issueVerificationCode } from './verificationCodes';

/**
 * Sends a one-time code to a member. An unknown contact is issued a code that is never sent, so no
 * response, rate limit or attempt count reveals whether the contact has an account.
 */
export async function requestPasswordReset(
  dependencies: Dependencies,
  _caller: PublicCaller,
  { contact }: RequestOf<'requestPasswordReset'>,
): Promise<ResponseOf<'requestPasswordReset'>> {
  const code = await issueVerificationCode(dependencies, { purpose: 'password_reset', contact });
  const member = await findMemberByContact(dependencies.database, contact);
  if (!member) return {};

  const content = messageTemplates[member.preferences.language].buildPasswordResetCode(code);
  try {
    await sendMessage(dependencies, { messageId: randomUUID(), to: contact, ...content });
  } catch (error) {
    // A refusal would reveal the account.
    dependencies.logger.error(`Sending the reset code of member ${member.id} failed`, error);
  }
  return {};
}
