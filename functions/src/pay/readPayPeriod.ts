import type { Member } from '@/domain/members/member';
import {
  createEmptyPayPeriod,
  getPayPeriodId,
  payPeriods,
  type PayPeriod,
} from '@/domain/pay/payPeriod';
import type { PeriodDates } from '@/domain/pay/paySchedule';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';

/** Reads the totals of `member` for the period `dates`. They are empty if no document exists. */
export async function readPayPeriod(
  database: Database,
  transaction: DatabaseTransaction,
  member: Member,
  dates: PeriodDates,
): Promise<PayPeriod> {
  const { storedPeriod } = await transaction.read({
    optional: {
      storedPeriod: database.getRef(payPeriods, getPayPeriodId(member.id, dates.startDate)),
    },
  });
  return storedPeriod ?? createEmptyPayPeriod(member, dates);
}
