import type { Employer } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';

export function assertAgreementActive(employer: Employer): void {
  if (!employer.agreementActive) {
    throw new RefusalError('agreement_inactive', `Employer ${employer.id} has no agreement`);
  }
}
