import { z } from 'zod/v3';
import type { CallableContracts } from '@/domain/contract';

export const ledgerContracts = {
  reconcileLedger: { access: 'operator', request: z.object({}) },
} satisfies CallableContracts;

/** The three records of one wallet's money, which must be equal. */
export interface WalletTotals {
  walletId: string;
  balanceCents: number;
  journalCents: number;
  historyCents: number;
}

export interface LedgerResponses {
  reconcileLedger: {
    mismatches: WalletTotals[];
    /** Documents that are in no total, because they are malformed or name no wallet. */
    skippedDocumentCount: number;
    walletCount: number;
    /** What Sunup owes to members. */
    walletTotalCents: number;
    /** Credits minus debits of each employer and provider account. They sum to -walletTotalCents. */
    accountTotals: { account: string; totalCents: number }[];
    /** Everything credited to wallets on behalf of each employer. */
    employers: { employerId: string; name: string; owedCents: number }[];
    /** Card captures that Sunup covered and the member has not yet repaid. */
    shortfalls: { memberId: string; shortfallCents: number }[];
    /** Closed accounts that hold money, which must be paid out by other means. */
    closedAccounts: { memberId: string; balanceCents: number }[];
  };
}
