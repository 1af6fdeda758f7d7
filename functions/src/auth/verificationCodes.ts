import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import {
  RESEND_INTERVAL_SECONDS,
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_VALIDITY_MINUTES,
} from '@/domain/auth/verificationCode';
import { buildDocumentId, defineCollection, timestampSchema } from '@/domain/collection';
import { RefusalError } from '@/domain/errors';
import type { Dependencies, ServerSettings } from '../dependencies';
import { hashWithSecret } from '../hashing';
import { generateCode } from './generateCode';

const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;

/** The latest one-time code of each contact and purpose. */
const verificationCodes = defineCollection(
  'verificationCodes',
  z.object({
    id: z.string(),
    codeHash: z.string(),
    attemptCount: z.number(),
    expiresAt: timestampSchema,
    /** When the most recent codes were issued, oldest first. */
    issueTimes: z.array(timestampSchema),
    /** When the hourly limit stops needing the document: the field for a TTL policy. */
    retainUntil: timestampSchema,
  }),
);

interface CodeScope {
  purpose: 'sign_up' | 'password_reset';
  contact: string;
}

function getVerificationCodeId(settings: ServerSettings, { purpose, contact }: CodeScope): string {
  return hashWithSecret(settings, buildDocumentId(purpose, contact));
}

function hashVerificationCode(settings: ServerSettings, id: string, code: string): string {
  return hashWithSecret(settings, buildDocumentId(id, code));
}

function assertResendAllowed(issueTimes: Date[], now: Date): void {
  const oldestTime = issueTimes.at(-MAX_CODES_PER_HOUR);
  const latestTime = issueTimes.at(-1);
  const retryTimes = {
    hourly_limit: oldestTime && addHours(oldestTime, 1),
    resend_interval: latestTime && addSeconds(latestTime, RESEND_INTERVAL_SECONDS),
  };

  for (const [reason, retryAt] of Object.entries(retryTimes)) {
    if (retryAt && now < retryAt) {
      throw new RefusalError('rate_limited', `The ${reason} of this contact allows no new code`, {
        reason,
        retryAt: retryAt.toISOString(),
      });
    }
  }
}

/** Stores the hash of a new code in place of the previous one, and returns the code. */
export async function issueVerificationCode(
  { database, settings }: Dependencies,
  scope: CodeScope,
): Promise<string> {
  const id = getVerificationCodeId(settings, scope);
  const code = generateCode('0123456789', VERIFICATION_CODE_LENGTH);
  const codeHash = hashVerificationCode(settings, id, code);

  await database.runTransaction(async (transaction) => {
    const { previousCode } = await transaction.read({
      optional: { previousCode: database.getRef(verificationCodes, id) },
    });
    const isCommitted = previousCode?.codeHash === codeHash;
    if (isCommitted) return;
    const issueTimes = previousCode?.issueTimes ?? [];
    assertResendAllowed(issueTimes, transaction.now);

    transaction.set(verificationCodes, {
      id,
      codeHash,
      attemptCount: 0,
      expiresAt: addMinutes(transaction.now, VERIFICATION_CODE_VALIDITY_MINUTES),
      issueTimes: [...issueTimes, transaction.now].slice(-MAX_CODES_PER_HOUR),
      retainUntil: addHours(transaction.now, 1),
    });
  });
  return code;
}

/**
 * Refuses unless `code` is the current code of `scope`. An attempt is counted before the comparison,
 * so concurrent guesses all count without a lock. A correct code stays valid for a retried request.
 */
export async function checkVerificationCode(
  { clock, database, settings }: Dependencies,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const id = getVerificationCodeId(settings, scope);
  const codeRef = database.getRef(verificationCodes, id);

  const storedCode = await database.findDocument(verificationCodes, id);
  if (!storedCode || clock.getCurrentTime() >= storedCode.expiresAt) {
    throw new RefusalError('verification_code_expired', 'The contact has no unexpired code');
  }

  await codeRef.update({ attemptCount: FieldValue.increment(1) });
  const { attemptCount, codeHash } = await database.getDocument(verificationCodes, id);
  // A resend resets attemptCount, so the new code may not have counted this attempt.
  if (codeHash !== storedCode.codeHash) {
    throw new RefusalError('verification_code_expired', 'A new code replaced verificationCode');
  }
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new RefusalError('too_many_attempts', `A code allows ${MAX_ATTEMPT_COUNT} attempts`, {
      attemptsRemaining: 0,
    });
  }
  if (hashVerificationCode(settings, id, code) !== codeHash) {
    throw new RefusalError('verification_code_invalid', 'verificationCode does not match', {
      attemptsRemaining: MAX_ATTEMPT_COUNT - attemptCount,
    });
  }
  await codeRef.update({ attemptCount: FieldValue.increment(-1) });
}

/** Ends the validity of the current code of `scope` and keeps its resend limits. */
export async function expireVerificationCode(
  { clock, database, settings }: Dependencies,
  scope: CodeScope,
): Promise<void> {
  await database
    .getRef(verificationCodes, getVerificationCodeId(settings, scope))
    .update({ expiresAt: clock.getCurrentTime() });
}
