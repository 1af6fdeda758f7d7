import fc from 'fast-check';
import { scheduledJobs } from '@/functions/src/areas';
import { getToday } from '@/tests/fixtures/employers';
import { applyDeadlines } from './cardModel';
import { settleDuePeriods } from './payModel';
import { sendRequest } from './requests';

const JOB_NAMES = [
  'settleDuePayPeriods',
  'releaseExpiredHolds',
  'postDueCashback',
  'expireETransfers',
];

export const timeOperations = {
  advanceClock: {
    weight: 8,
    parameters: {
      hours: fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min: 1, max: 72 }) },
        { weight: 1, arbitrary: fc.constantFrom(7 * 24, 31 * 24) },
      ),
    },
    run: ({ server }, { hours }) => server.clock.advanceBy({ hours }),
  },

  runScheduledJobs: {
    weight: 5,
    async run(step) {
      const { server, members, payroll } = step;

      for (const name of JOB_NAMES) await sendRequest(step, scheduledJobs[name].run);

      settleDuePeriods(payroll, getToday(server));
      for (const purchase of members.flatMap(({ purchases }) => purchases)) {
        applyDeadlines(purchase, server.clock.getCurrentTime());
      }
    },
  },

  // No model changes, so a request that moves money again fails the check after the step.
  sendDelayedDuplicate: {
    weight: 6,
    parameters: { index: fc.nat() },
    run: ({ committedRequests }, { index }) =>
      committedRequests[index % committedRequests.length]?.(),
  },
};
