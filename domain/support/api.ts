import type { CallableContracts } from '@/domain/contract';

export const supportContracts = {} satisfies CallableContracts;

export interface SupportResponses {}
