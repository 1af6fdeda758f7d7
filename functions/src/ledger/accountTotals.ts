import type { ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/paging';
import { getEmployerAccount } from './journal';

type AccountTotals = ResponseOf<'reconcileLedger'>['accountTotals'];

export function addCents(centsByKey: Map<string, number>, key: string, cents: number): void {
  centsByKey.set(key, (centsByKey.get(key) ?? 0) + cents);
}

/** Returns one total for each account in `accountTotals`, sorted by account. */
export function mergeAccountTotals(accountTotals: AccountTotals): AccountTotals {
  const centsByAccount = new Map<string, number>();
  for (const { account, totalCents } of accountTotals)
    addCents(centsByAccount, account, totalCents);
  return [...centsByAccount]
    .map(([account, totalCents]) => ({ account, totalCents }))
    .sort((first, second) => first.account.localeCompare(second.account));
}

/** Returns every employer with what it owes according to `accountTotals`. */
export async function listEmployerTotals(
  database: Database,
  accountTotals: AccountTotals,
): Promise<ResponseOf<'reconcileLedger'>['employers']> {
  const centsByAccount = new Map(accountTotals.map((total) => [total.account, total.totalCents]));
  const allEmployers = await listDocuments(database.getCollection(employers));
  return allEmployers.map(({ id, name }) => ({
    employerId: id,
    name,
    owedCents: 0 - (centsByAccount.get(getEmployerAccount(id)) ?? 0),
  }));
}
