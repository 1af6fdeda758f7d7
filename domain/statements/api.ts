import { z } from 'zod/v3';
import type { CallableContracts } from '@/domain/contract';
import type { Statement } from './statement';

const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM with a year from 2000 to 2099');

export const statementContracts = {
  getStatement: { access: 'member', request: z.object({ month: monthSchema }) },
} satisfies CallableContracts;

export interface StatementResponses {
  getStatement: Statement;
}
