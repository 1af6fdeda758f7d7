import type { CallableContracts } from '@/domain/contract';

export const statementContracts = {} satisfies CallableContracts;

export interface StatementResponses {}
