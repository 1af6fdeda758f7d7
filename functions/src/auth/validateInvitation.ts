import type { RequestOf, ResponseOf } from '@/domain/api';
import { maskContact } from '@/domain/auth/maskContact';
import { isEmailContact } from '@/domain/contact';
import type { PublicCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { lookUpInvitation } from './lookUpInvitation';

/** Returns what the sign-up screen shows about a usable invitation. */
export async function validateInvitation(
  dependencies: Dependencies,
  caller: PublicCaller,
  request: RequestOf<'validateInvitation'>,
): Promise<ResponseOf<'validateInvitation'>> {
  const { invitation, employer } = await lookUpInvitation(dependencies, caller, request);
  return {
    employerName: employer.name,
    maskedContact: maskContact(invitation.contact),
    contactKind: isEmailContact(invitation.contact) ? 'email' : 'phone',
  };
}
