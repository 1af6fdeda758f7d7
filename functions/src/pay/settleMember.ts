import { RefusalError } from '@/domain/errors';
import { advances } from '@/domain/pay/advance';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import { getOpenPeriod } from '@/domain/pay/paySchedule';
import { calculateSettlement, isNetPayMissing } from '@/domain/pay/settlement';
import type { Database } from '../database/Database';
import { deriveUuid } from '../hashing';
import { addNotification } from '../notifications/addNotification';
import { getWorkerRefs } from './getWorkerRefs';
import { postEmployerDeposit } from './postEmployerDeposit';
import { readPayPeriod } from './readPayPeriod';

/** Pays one member for a closed period. Returns the cents credited, or null if another run did it. */
export function settleMember(
  database: Database,
  { id, memberId, employerId }: Pick<PayPeriod, 'id' | 'memberId' | 'employerId'>,
): Promise<number | null> {
  return database.runTransaction(async (transaction) => {
    const { payPeriod, employer, member, wallet } = await transaction.read({
      required: {
        payPeriod: database.getRef(payPeriods, id),
        ...getWorkerRefs(database, employerId, memberId),
      },
    });
    if (payPeriod.status === 'settled') return null;
    // A shift can be approved between the check of the whole period and its closing.
    if (isNetPayMissing(payPeriod, employer)) {
      throw new RefusalError('net_pay_missing', `Pay period ${id} has no netPayCents`);
    }
    const settlement = calculateSettlement(payPeriod, member.status);

    if (settlement.carryoverCents > 0) {
      const nextPeriod = await readPayPeriod(
        database,
        transaction,
        member,
        getOpenPeriod(employer),
      );
      transaction.set(payPeriods, {
        ...nextPeriod,
        carriedInCents: nextPeriod.carriedInCents + settlement.carryoverCents,
      });
    }
    if (settlement.creditedCents > 0) {
      const credit = { amountCents: settlement.creditedCents, payPeriodStart: payPeriod.startDate };
      postEmployerDeposit(transaction, wallet, employer, {
        ...credit,
        id: deriveUuid('wages', id),
        depositKind: 'wages',
        payday: payPeriod.payday,
      });
      addNotification(transaction, memberId, { ...credit, kind: 'payday' });
    }
    for (const advanceId of payPeriod.advanceIds) {
      transaction.update(advances, advanceId, { status: 'deducted' });
    }
    transaction.update(payPeriods, id, {
      ...settlement,
      status: 'settled',
      settledAt: transaction.now,
    });
    return settlement.creditedCents;
  });
}
