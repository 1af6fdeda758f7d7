import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import type { PublicCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { lookUpInvitation } from './lookUpInvitation';
import { messageTemplates } from './messageTemplates';
import { sendMessage } from './sendMessage';
import { issueVerificationCode } from './verificationCodes';

/** Sends a one-time code to the invited contact. */
export async function requestSignUpCode(
  dependencies: Dependencies,
  caller: PublicCaller,
  request: RequestOf<'requestSignUpCode'>,
): Promise<ResponseOf<'requestSignUpCode'>> {
  const { invitation } = await lookUpInvitation(dependencies, caller, request);
  const { contact, language } = invitation;

  const code = await issueVerificationCode(dependencies, { purpose: 'sign_up', contact });
  const content = messageTemplates[language].buildSignUpCode(code);
  try {
    await sendMessage(dependencies, { messageId: randomUUID(), to: contact, ...content });
  } catch (error) {
    // The code stays valid and counted, because the provider may have sent it before a timeout.
    dependencies.logger.error(`Sending the code of invitation ${invitation.id} failed`, error);
    throw new RefusalError('provider_unavailable', 'The provider did not accept the message');
  }
  return {};
}
