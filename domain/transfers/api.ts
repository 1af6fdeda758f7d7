import type { CallableContracts } from '@/domain/contract';

export const transferContracts = {} satisfies CallableContracts;

export interface TransferResponses {}
