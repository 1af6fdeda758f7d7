import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { wallets } from '@/domain/ledger/wallet';
import { calculateAvailableCents, MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { createEmptyPayPeriod, getPayPeriodId, payPeriods } from '@/domain/pay/payPeriod';
import { getCurrentPeriod } from '@/domain/pay/paySchedule';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { assertAgreementActive } from '../employers/assertAgreementActive';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { grantAdvance } from './grantAdvance';

/** Moves earned pay of the current period into the caller's wallet. */
export function createAdvance(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'createAdvance'>,
): Promise<ResponseOf<'createAdvance'>> {
  const { database } = dependencies;
  const { amountCents, payPeriodStart } = request;
  const reads = {
    required: {
      employer: database.getRef(employers, caller.employerId),
      wallet: database.getRef(wallets, caller.memberId),
    },
    optional: {
      storedPeriod: database.getRef(payPeriods, getPayPeriodId(caller.memberId, payPeriodStart)),
    },
  };

  return runIdempotentTransaction(
    dependencies,
    { name: 'createAdvance', caller, request, ...reads },
    (transaction, { member, employer, wallet, storedPeriod }) => {
      assertAgreementActive(employer);
      if (member.status !== 'active') {
        throw new RefusalError('member_inactive', `Member ${member.id} is ${member.status}`);
      }
      // The member agreed to a deduction on the payday of `payPeriodStart`, not on a later one.
      const currentPeriod = getCurrentPeriod(employer, transaction.now);
      if (payPeriodStart !== currentPeriod.startDate) {
        throw new RefusalError(
          'pay_period_changed',
          `payPeriodStart ${payPeriodStart} is not the current period ${currentPeriod.startDate}`,
        );
      }
      if (amountCents < MIN_ADVANCE_CENTS) {
        throw new RefusalError(
          'amount_below_minimum',
          `amountCents ${amountCents} is below the minimum ${MIN_ADVANCE_CENTS}`,
        );
      }
      const payPeriod = storedPeriod ?? createEmptyPayPeriod(member, currentPeriod);
      const availableCents = calculateAvailableCents(
        payPeriod,
        employer.earlyAccessPct,
        member.preferences.personalLimitCents,
      );
      if (amountCents > availableCents) {
        throw new RefusalError(
          'amount_exceeds_available',
          `amountCents ${amountCents} exceeds availableCents ${availableCents}`,
          { availableCents },
        );
      }

      const advance = grantAdvance(transaction, {
        wallet,
        payPeriod,
        amountCents,
        source: 'request',
        consentedAt: transaction.now,
      });
      return { advanceId: advance.id, balanceCents: advance.balanceAfterCents };
    },
  );
}
