import { TZDate } from '@date-fns/tz';
import type { testWorkers } from '@/dev/testLogins';
import type { CalendarDate } from '@/domain/calendar';
import type { Member } from '@/domain/members/member';
import type {
  EmployerAdminCaller,
  MemberCaller,
  StaffCaller,
} from '@/functions/src/callables/caller';
import type { Dependencies } from '@/functions/src/dependencies';

export const SEED_TIME_ZONE = 'America/Toronto';

export type WorkerName = keyof typeof testWorkers;

export interface SeedWorker extends Member {
  caller: MemberCaller;
}

/** The accounts that exist before the history begins. */
export interface SeedAccounts {
  workers: Record<WorkerName, SeedWorker>;
  employerAdmin: EmployerAdminCaller;
  supportAgent: StaffCaller;
  operator: StaffCaller;
}

export interface SeedContext extends SeedAccounts {
  dependencies: Dependencies;
  /** Every day of the history in ascending order. The last is `today`. A `historyIndex` indexes it. */
  dates: CalendarDate[];
  today: CalendarDate;
  startTime: Date;
  endTime: Date;
}

/** The seed runs the events of all areas in order, with the clock at `time`, and skips future ones. */
export interface SeedEvent {
  time: Date;
  run(): Promise<unknown>;
}

/** Returns the instant of `hour`:`minute` on `date` in `SEED_TIME_ZONE`. */
export function getSeedTime(date: CalendarDate, hour: number, minute = 0): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, SEED_TIME_ZONE).getTime());
}
