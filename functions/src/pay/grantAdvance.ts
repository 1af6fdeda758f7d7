import { randomUUID } from 'node:crypto';
import type { Wallet } from '@/domain/ledger/wallet';
import { advances, type Advance } from '@/domain/pay/advance';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { getEmployerAccount } from '../ledger/journal';
import { postToWallet } from '../ledger/posting';

interface AdvanceGrant extends Pick<Advance, 'amountCents' | 'source' | 'consentedAt'> {
  wallet: Wallet;
  payPeriod: PayPeriod;
}

/** Credits an advance to the wallet and adds it to the period. The caller has checked the limits. */
export function grantAdvance(
  transaction: DatabaseTransaction,
  { wallet, payPeriod, amountCents, source, consentedAt }: AdvanceGrant,
): Advance {
  const terms = {
    id: randomUUID(),
    amountCents,
    payPeriodStart: payPeriod.startDate,
    payday: payPeriod.payday,
  };

  const { balanceCents } = postToWallet(transaction, wallet, {
    row: { ...terms, type: 'advance', status: 'posted', category: 'income' },
    counterpartyAccount: getEmployerAccount(payPeriod.employerId),
  });
  const advance: Advance = {
    ...terms,
    memberId: payPeriod.memberId,
    status: 'settled_to_wallet',
    source,
    balanceAfterCents: balanceCents,
    consentedAt,
    createdAt: transaction.now,
  };
  transaction.create(advances, advance);
  transaction.set(payPeriods, {
    ...payPeriod,
    advancedCents: payPeriod.advancedCents + amountCents,
    advanceIds: [...payPeriod.advanceIds, advance.id],
  });
  return advance;
}
