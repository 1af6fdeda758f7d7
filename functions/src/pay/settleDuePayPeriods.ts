import { getDateInTimeZone } from '@/domain/calendar';
import { employers, type Employer } from '@/domain/employers/employer';
import type { Dependencies } from '../dependencies';
import { processDocuments, type JobResult } from '../jobs/processDocuments';
import { closeOpenPeriod, settleClosedPeriods } from './settlementSteps';

/** For every employer, resumes an interrupted settlement and then settles each due period in order. */
export function settleDuePayPeriods(dependencies: Dependencies): Promise<JobResult> {
  return processDocuments(dependencies, {
    name: 'settleDuePayPeriods',
    query: dependencies.database.getCollection(employers),
    processDocument: (employer) => settleEmployer(dependencies, employer),
  });
}

async function settleEmployer(
  dependencies: Dependencies,
  initialEmployer: Employer,
): Promise<void> {
  let employer = initialEmployer;
  const today = getDateInTimeZone(dependencies.clock.getCurrentTime(), employer.timeZone);

  await settleClosedPeriods(dependencies, employer);
  while (employer.nextPayday <= today) {
    employer = await closeOpenPeriod(dependencies, employer);
    await settleClosedPeriods(dependencies, employer);
  }
}
