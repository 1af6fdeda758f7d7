import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { assertEmployerExists } from './assertEmployerExists';

/** Ends or resumes an agreement. Without one, sign-ups, advances and deposits stop; wages do not. */
export async function setAgreementStatus(
  { database }: Dependencies,
  _caller: StaffCaller,
  { employerId, agreementActive }: RequestOf<'setAgreementStatus'>,
): Promise<ResponseOf<'setAgreementStatus'>> {
  await assertEmployerExists(database, employerId);
  await database.getRef(employers, employerId).update({ agreementActive });
  return {};
}
