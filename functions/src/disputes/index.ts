import type { Area } from '../definitions';
import { listOpenDisputes } from './listOpenDisputes';
import { openDispute } from './openDispute';
import { resolveDispute } from './resolveDispute';

export const disputeArea = {
  callables: { listOpenDisputes, openDispute, resolveDispute },
} satisfies Area;
