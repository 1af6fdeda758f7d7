import type { Area } from '../definitions';
import { getStatement } from './getStatement';

export const statementArea = {
  callables: { getStatement },
} satisfies Area;
