import type { CallableContracts } from '@/domain/contract';

export const atmContracts = {} satisfies CallableContracts;

export interface AtmResponses {}
