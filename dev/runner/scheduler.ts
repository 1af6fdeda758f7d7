import { setTimeout } from 'node:timers/promises';

import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { scheduledJobs } from '@/functions/src/areas';

const JOB_INTERVAL_MS = 60_000;

/** Runs every scheduled job once a minute, because the Functions emulator fires no schedule. */
export async function runScheduler(): Promise<never> {
  // Info logs are dropped, so that the terminal shows only errors and the fake providers' messages.
  const dependencies = createDevDependencies({ logger: { info: () => {}, error: console.error } });
  while (true) {
    for (const [name, job] of Object.entries(scheduledJobs)) {
      try {
        await job.run(dependencies);
      } catch (error) {
        console.error(`The scheduled job ${name} failed:`, error);
      }
    }
    await setTimeout(JOB_INTERVAL_MS);
  }
}
