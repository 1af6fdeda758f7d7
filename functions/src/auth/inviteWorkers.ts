import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { workerRowSchema, type InvitedWorker, type WorkerRow } from '@/domain/auth/api';
import {
  formatInvitationCode,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_VALIDITY_DAYS,
} from '@/domain/auth/invitationCode';
import { employers, type Employer } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { members, type Member } from '@/domain/members/member';
import type { EmployerAdminCaller } from '../callables/caller';
import { processBatch } from '../callables/processBatch';
import { orderCard } from '../card/orderCard';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import { assertAgreementActive } from '../employers/assertAgreementActive';
import { hashWithSecret } from '../hashing';
import { getMemberContactId, memberContacts } from '../members/memberContacts';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { assertNotStaffContact } from './authUser';
import { generateCode } from './generateCode';
import {
  getInvitationId,
  getMemberReservationId,
  invitations,
  memberReservations,
} from './invitation';
import { messageTemplates } from './messageTemplates';
import { invitationTask, messageTask } from './sendMessage';

const REACTIVATION_RETRY_HOURS = 24;

/** Invites each worker, or reactivates one whom the caller's employer has offboarded. */
export async function inviteWorkers(
  dependencies: Dependencies,
  caller: EmployerAdminCaller,
  request: RequestOf<'inviteWorkers'>,
): Promise<ResponseOf<'inviteWorkers'>> {
  const employer = await dependencies.database.getDocument(employers, caller.employerId);

  return processBatch({
    rows: request.workers,
    rowSchema: workerRowSchema,
    getKey: (worker) => worker.contact,
    processRow: (worker) => inviteWorker(dependencies, employer, worker),
  });
}

async function inviteWorker(
  { auth, database, settings }: Dependencies,
  employer: Employer,
  worker: WorkerRow,
): Promise<InvitedWorker> {
  const { contact, displayName, language } = worker;
  const employerId = employer.id;
  assertAgreementActive(employer);
  await assertNotStaffContact(auth, contact);

  const code = generateCode(INVITATION_CODE_ALPHABET, INVITATION_CODE_LENGTH);
  const codeHash = hashWithSecret(settings, code);
  const invitationCode = formatInvitationCode(code);
  const invitationId = getInvitationId(codeHash);
  const reservationId = getMemberReservationId(employerId, contact);

  return database.runTransaction(async (transaction) => {
    const { memberContact, reservation } = await transaction.read({
      optional: {
        memberContact: database.getRef(memberContacts, getMemberContactId(contact)),
        reservation: database.getRef(memberReservations, reservationId),
      },
    });
    const isCommitted = reservation?.invitationId === invitationId;
    if (isCommitted) return { memberId: reservation.memberId, invitationCode };
    if (memberContact) {
      const { member } = await transaction.read({
        required: { member: database.getRef(members, memberContact.memberId) },
      });
      return reactivateMember(transaction, employer, member);
    }

    const memberId = reservation?.memberId ?? randomUUID();
    const cardId =
      reservation?.cardId ?? orderCard(transaction, { id: memberId, employerId, displayName });
    if (reservation) {
      transaction.update(invitations, reservation.invitationId, { status: 'expired' });
    }
    transaction.set(memberReservations, { id: reservationId, memberId, cardId, invitationId });
    transaction.create(invitations, {
      ...worker,
      id: invitationId,
      employerId,
      memberId,
      cardId,
      code: codeHash,
      status: 'pending',
      expiresAt: addHours(transaction.now, INVITATION_VALIDITY_DAYS * 24),
      createdAt: transaction.now,
    });
    enqueueOutboxMessage(transaction, invitationTask, {
      messageId: invitationId,
      to: contact,
      ...messageTemplates[language].buildInvitation(employer.name, invitationCode),
    });
    return { memberId, invitationCode };
  });
}

/** A row has no idempotency key, so a repeat is recognized by the time since the reactivation. */
function isRecentlyReactivated({ status, reactivatedAt }: Member, now: Date): boolean {
  if (status !== 'active' || !reactivatedAt) return false;
  return now < addHours(reactivatedAt, REACTIVATION_RETRY_HOURS);
}

function reactivateMember(
  transaction: DatabaseTransaction,
  employer: Employer,
  member: Member,
): InvitedWorker {
  const result = { memberId: member.id, invitationCode: null };
  const isOwnWorker = member.employerId === employer.id;
  if (isOwnWorker && isRecentlyReactivated(member, transaction.now)) return result;
  if (!isOwnWorker || member.status !== 'offboarded') {
    throw new RefusalError('contact_in_use', 'contact already has an account');
  }

  transaction.update(members, member.id, { status: 'active', reactivatedAt: transaction.now });
  enqueueOutboxMessage(transaction, messageTask, {
    messageId: randomUUID(),
    to: member.contact,
    ...messageTemplates[member.preferences.language].buildReactivation(employer.name),
  });
  return result;
}
