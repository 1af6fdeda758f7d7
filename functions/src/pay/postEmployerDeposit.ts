import type { Employer } from '@/domain/employers/employer';
import type { Wallet } from '@/domain/ledger/wallet';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { getEmployerAccount } from '../ledger/journal';
import { postToWallet, type RowFields } from '../ledger/posting';

/** Credits `wallet` with a `deposit` row that `employer` funds. */
export function postEmployerDeposit(
  transaction: DatabaseTransaction,
  wallet: Wallet,
  employer: Employer,
  fields: Pick<RowFields, 'id' | 'depositKind' | 'amountCents' | 'payPeriodStart' | 'payday'>,
): void {
  postToWallet(transaction, wallet, {
    row: {
      ...fields,
      type: 'deposit',
      status: 'posted',
      category: 'income',
      counterpartyName: employer.name,
    },
    counterpartyAccount: getEmployerAccount(employer.id),
  });
}
