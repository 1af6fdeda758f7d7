import type { Employer } from '@/domain/employers/employer';
import type { Wallet } from '@/domain/ledger/wallet';
import type { Member } from '@/domain/members/member';
import { calculateAvailableCents, MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import { getCurrentPeriod } from '@/domain/pay/paySchedule';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { addNotification } from '../notifications/addNotification';
import { grantAdvance } from './grantAdvance';

interface EarnedPay {
  employer: Employer;
  member: Member;
  wallet: Wallet;
  /** The totals that include the newly approved wages. */
  payPeriod: PayPeriod;
}

/** Advances everything available under auto-pay, and otherwise tells the member what they can take. */
export function releaseEarnedPay(
  transaction: DatabaseTransaction,
  { employer, member, wallet, payPeriod }: EarnedPay,
): void {
  if (!employer.agreementActive || member.status !== 'active') return;
  if (payPeriod.startDate !== getCurrentPeriod(employer, transaction.now).startDate) return;

  const { personalLimitCents, autoPayConsentedAt } = member.preferences;
  const amountCents = calculateAvailableCents(
    payPeriod,
    employer.earlyAccessPct,
    personalLimitCents,
  );
  if (amountCents < MIN_ADVANCE_CENTS) return;

  if (!employer.autoPayEnabled || !autoPayConsentedAt) {
    addNotification(transaction, member.id, { kind: 'pay_available', amountCents });
    return;
  }
  const advance = grantAdvance(transaction, {
    wallet,
    payPeriod,
    amountCents,
    source: 'auto_pay',
    consentedAt: autoPayConsentedAt,
  });
  addNotification(transaction, member.id, {
    kind: 'deposit',
    depositKind: 'auto_pay',
    transactionId: advance.id,
    amountCents,
    senderName: employer.name,
  });
}
