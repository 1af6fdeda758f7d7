import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { RefusalError } from '@/domain/errors';
import type { Dependencies } from '../dependencies';
import { hashWithSecret } from '../hashing';

const rateLimitWindows = defineCollection(
  'rateLimitWindows',
  z.object({ id: z.string(), attemptCount: z.number(), expiresAt: timestampSchema }),
);

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

interface CountedAttempt {
  /** Removes the attempt from the count, for a limit that applies to failures only. */
  release(): Promise<void>;
}

/**
 * Counts an attempt by `subject` in the current fixed window and refuses it above the limit. The
 * increment precedes the read, so concurrent attempts cannot exceed the limit and need no lock.
 */
export async function countAttempt(
  { database, clock, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<CountedAttempt> {
  const windowIndex = Math.floor(clock.getCurrentTime().getTime() / limit.windowMs);
  const expiresAt = new Date((windowIndex + 1) * limit.windowMs);
  const id = hashWithSecret(settings, `${limit.name}:${windowIndex}:${subject}`);

  async function incrementCount(increment: number): Promise<void> {
    const window = { id, expiresAt, attemptCount: FieldValue.increment(increment) };
    await database.getRef(rateLimitWindows, id).set(window, { merge: true });
  }

  await incrementCount(1);
  const { attemptCount } = await database.getDocument(rateLimitWindows, id);
  if (attemptCount > limit.maxAttemptCount) {
    throw new RefusalError(
      'rate_limited',
      `${limit.name} allows ${limit.maxAttemptCount} attempts per ${limit.windowMs} ms`,
      {
        retryAt: expiresAt.toISOString(),
      },
    );
  }
  return { release: () => incrementCount(-1) };
}
