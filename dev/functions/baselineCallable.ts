import { onCall, type CallableFunction } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@/domain/contract';
import type { Dependencies } from '@/functions/src/dependencies';

/** Returns the callable that the benchmarks compare money calls with: one read and one write. */
export function createBaselineCallable({
  database: { firestore },
}: Dependencies): CallableFunction<unknown, Promise<{ callCount: number }>> {
  return onCall({ region: FUNCTIONS_REGION }, ({ auth }) =>
    firestore.runTransaction(async (transaction) => {
      const counter = await transaction.get(firestore.doc(`devCounters/${auth?.uid}`));
      const callCount = Number(counter.get('callCount') ?? 0) + 1;
      transaction.set(counter.ref, { callCount });
      return { callCount };
    }),
  );
}
