import type { CallableContracts } from '@/domain/contract';

export const cardContracts = {} satisfies CallableContracts;

export interface CardResponses {}
