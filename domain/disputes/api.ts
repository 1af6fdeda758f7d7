import type { CallableContracts } from '@/domain/contract';

export const disputeContracts = {} satisfies CallableContracts;

export interface DisputeResponses {}
