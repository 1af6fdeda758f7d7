import type { Area } from '../definitions';
import { reconcileLedger } from './reconcileLedger';
import { reconcileLedgerDaily } from './reconcileLedgerDaily';

export const ledgerArea = {
  callables: { reconcileLedger: (dependencies) => reconcileLedger(dependencies) },
  // The first invocation of a day starts the run. The others resume it if it is incomplete.
  scheduledJobs: { reconcileLedgerDaily: { schedule: '30 4-23 * * *', run: reconcileLedgerDaily } },
} satisfies Area;
