import type { CallableContracts } from '@/domain/contract';

export const employerContracts = {} satisfies CallableContracts;

export interface EmployerResponses {}
