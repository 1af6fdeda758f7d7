import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { z } from 'zod/v3';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { RefusalError } from '@/domain/errors';
import type { Member } from '@/domain/members/member';
import { formatReference } from '@/domain/transactions/reference';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { supportEmailTask } from './supportEmailTask';

const MAX_HOURLY_EMAIL_COUNT = 5;

/** Commits with the email. `countAttempt` would also count, and could refuse, the retry of a sent one. */
const supportEmailWindows = defineCollection(
  'supportEmailWindows',
  z.object({ id: z.string(), emailCount: z.number(), expiresAt: timestampSchema }),
);

function buildEmailBody(member: Member, { subject, body }: RequestOf<'sendSupportEmail'>): string {
  return [
    `Member ID: ${member.id}`,
    `Name: ${member.displayName}`,
    `Contact: ${member.contact}`,
    `Language: ${member.preferences.language}`,
    `Reply address: ${member.email ? 'verified at sign-up' : 'typed by the member, not verified'}`,
    '',
    subject,
    '',
    body,
  ].join('\n');
}

/** Schedules an email from the caller to the support inbox. */
export function sendSupportEmail(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'sendSupportEmail'>,
): Promise<ResponseOf<'sendSupportEmail'>> {
  const optional = {
    storedWindow: dependencies.database.getRef(supportEmailWindows, caller.memberId),
  };

  return runIdempotentTransaction(
    dependencies,
    { name: 'sendSupportEmail', caller, request, optional },
    (transaction, { member, storedWindow }) => {
      const replyToEmail = member.email ?? request.replyToEmail;
      if (!replyToEmail) {
        throw new RefusalError('invalid_request', 'replyToEmail: Required of a phone member');
      }
      const { emailCount, expiresAt } =
        storedWindow && storedWindow.expiresAt > transaction.now
          ? storedWindow
          : { emailCount: 0, expiresAt: addHours(transaction.now, 1) };
      if (emailCount >= MAX_HOURLY_EMAIL_COUNT) {
        throw new RefusalError(
          'rate_limited',
          `sendSupportEmail allows ${MAX_HOURLY_EMAIL_COUNT} emails per hour`,
          { retryAt: expiresAt.toISOString() },
        );
      }

      const reference = formatReference(randomUUID());
      transaction.set(supportEmailWindows, {
        id: member.id,
        emailCount: emailCount + 1,
        expiresAt,
      });
      enqueueOutboxMessage(transaction, supportEmailTask, {
        reference,
        replyToEmail,
        body: buildEmailBody(member, request),
      });
      return { reference, replyToEmail };
    },
  );
}
