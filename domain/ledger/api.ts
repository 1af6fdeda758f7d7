import type { CallableContracts } from '@/domain/contract';

export const ledgerContracts = {} satisfies CallableContracts;

export interface LedgerResponses {}
