import type { CallableContracts } from '@/domain/contract';

export const authContracts = {} satisfies CallableContracts;

export interface AuthResponses {}
