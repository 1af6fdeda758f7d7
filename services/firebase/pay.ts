import { limit, limitToLast, orderBy, where } from 'firebase/firestore';
import type { CalendarDate } from '@/domain/calendar';
import type { Collection, StoredDocument } from '@/domain/collection';
import { advances, type Advance } from '@/domain/pay/advance';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import { MAX_UNSETTLED_PERIOD_COUNT } from '@/domain/pay/paySummary';
import { createListSource, type LiveSource } from './liveSources';

export function getUnsettledPeriodsSource(memberId: string): LiveSource<PayPeriod[]> {
  return createListSource(payPeriods, {
    key: ['unsettled', memberId],
    constraints: [
      where('memberId', '==', memberId),
      where('status', '==', 'open'),
      orderBy('startDate'),
      limitToLast(MAX_UNSETTLED_PERIOD_COUNT),
    ],
    isSaved: true,
  });
}

export function getEarliestPeriodSource(memberId: string): LiveSource<PayPeriod[]> {
  return createListSource(payPeriods, {
    key: ['earliest', memberId],
    constraints: [where('memberId', '==', memberId), orderBy('startDate'), limit(1)],
  });
}

/** The list is empty until the period has a shift, net pay or a carried-over amount. */
export function getPayPeriodSource(
  memberId: string,
  startDate: CalendarDate,
): LiveSource<PayPeriod[]> {
  return createListSource(payPeriods, {
    key: ['byStartDate', memberId, startDate],
    constraints: [where('memberId', '==', memberId), where('startDate', '==', startDate)],
  });
}

/** A source for the member's shifts, deposits or advances in one pay period. */
export function getPeriodRecordsSource<
  Document extends StoredDocument & { payPeriodStart: CalendarDate },
>(
  definition: Collection<Document>,
  memberId: string,
  payPeriodStart: CalendarDate,
): LiveSource<Document[]> {
  return createListSource(definition, {
    key: ['byPayPeriod', memberId, payPeriodStart],
    constraints: [where('memberId', '==', memberId), where('payPeriodStart', '==', payPeriodStart)],
  });
}

/** The list is empty if the member has no advance with `advanceId`. */
export function getAdvanceSource(memberId: string, advanceId: string): LiveSource<Advance[]> {
  return createListSource(advances, {
    key: ['byId', memberId, advanceId],
    constraints: [where('memberId', '==', memberId), where('id', '==', advanceId)],
  });
}
