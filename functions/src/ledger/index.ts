import type { Area } from '../definitions';
import { logReconciliation } from './logReconciliation';
import { reconcileLedger } from './reconcileLedger';

export const ledgerArea = {
  callables: { reconcileLedger },
  scheduledJobs: { reconcileLedgerDaily: { schedule: '30 4 * * *', run: logReconciliation } },
} satisfies Area;
