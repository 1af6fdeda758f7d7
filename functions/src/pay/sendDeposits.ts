import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { depositRowSchema, type DepositResult, type DepositRow } from '@/domain/pay/api';
import { employerDeposits } from '@/domain/pay/employerDeposit';
import { getCurrentPeriod } from '@/domain/pay/paySchedule';
import type { EmployerAdminCaller } from '../callables/caller';
import { processBatch } from '../callables/processBatch';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { assertAgreementActive } from '../employers/assertAgreementActive';
import { deriveUuid } from '../hashing';
import { getWorkerId } from '../members/memberContacts';
import { addNotification } from '../notifications/addNotification';
import { assertAccountOpen } from './assertAccountOpen';
import { getWorkerRefs } from './getWorkerRefs';
import { postEmployerDeposit } from './postEmployerDeposit';

/** Credits each tip, bonus or commission at once, and at most once per `externalId`. */
export function sendDeposits(
  { database }: Dependencies,
  { employerId }: EmployerAdminCaller,
  request: RequestOf<'sendDeposits'>,
): Promise<ResponseOf<'sendDeposits'>> {
  return processBatch({
    rows: request.deposits,
    rowSchema: depositRowSchema,
    getKey: (row) => row.contact,
    processRow: (row) => sendDeposit(database, employerId, row),
  });
}

async function sendDeposit(
  database: Database,
  employerId: string,
  { externalId, contact, kind, amountCents }: DepositRow,
): Promise<DepositResult> {
  const memberId = await getWorkerId(database, employerId, contact);
  const depositId = deriveUuid('deposit', employerId, externalId);

  return database.runTransaction(async (transaction) => {
    const { employer, member, wallet, storedDeposit } = await transaction.read({
      required: getWorkerRefs(database, employerId, memberId),
      optional: { storedDeposit: database.getRef(employerDeposits, depositId) },
    });
    if (storedDeposit) {
      const isSameDeposit =
        storedDeposit.memberId === memberId &&
        storedDeposit.kind === kind &&
        storedDeposit.amountCents === amountCents;
      if (isSameDeposit) return { depositId, outcome: 'unchanged' };
      throw new RefusalError(
        'external_id_conflict',
        `externalId ${externalId} was paid with a different worker, kind or amountCents`,
      );
    }
    assertAgreementActive(employer);
    assertAccountOpen(member);

    postEmployerDeposit(transaction, wallet, employer, {
      id: depositId,
      depositKind: kind,
      amountCents,
    });
    transaction.create(employerDeposits, {
      id: depositId,
      memberId,
      employerId,
      externalId,
      kind,
      amountCents,
      payPeriodStart: getCurrentPeriod(employer, transaction.now).startDate,
      createdAt: transaction.now,
    });
    addNotification(transaction, memberId, {
      kind: 'deposit',
      depositKind: kind,
      transactionId: depositId,
      amountCents,
      senderName: employer.name,
    });
    return { depositId, outcome: 'created' };
  });
}
