import { testWorkers } from '@/dev/testLogins';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar';
import type { DepositRow, ShiftRow } from '@/domain/pay/api';
import type { WorkerName } from './seedContext';

/** A day of the history. Both indexes start at 0; `dayIndex` counts within the pay period. */
interface DayPosition {
  periodIndex: number;
  dayIndex: number;
}

export interface WorkDay extends DayPosition {
  date: CalendarDate;
}

interface PlannedAdvance extends DayPosition {
  workerName: WorkerName;
  amountCents: number;
}

interface Roster {
  hourlyRateCents: number;
  hoursByDay: number[];
  tipCentsByDay: number[];
}

const TODAY = { periodIndex: 6, dayIndex: 11 };
const LATE_SHIFT_DAY = { periodIndex: 3, dayIndex: 6 };
const BONUS_DAY = { periodIndex: 5, dayIndex: 9 };
const CORRECTION_DAY = { periodIndex: 5, dayIndex: 11 };

export const PERIOD_DAY_COUNT = 14;
export const HISTORY_DAY_COUNT = TODAY.periodIndex * PERIOD_DAY_COUNT + TODAY.dayIndex + 1;

const workerNames: WorkerName[] = ['maya', 'daniel', 'sophie'];

/** The current period of each worker. Earlier periods vary around it. */
const rosters: Record<WorkerName, Roster> = {
  maya: {
    hourlyRateCents: 2_000,
    hoursByDay: [8, 6, 0, 8, 0, 7, 0, 7, 6, 6, 8, 7, 0, 0],
    tipCentsByDay: [0, 0, 0, 9_675, 0, 8_250, 0, 0, 0, 6_875, 0, 6_450, 0, 0],
  },
  daniel: {
    hourlyRateCents: 2_250,
    hoursByDay: [7, 0, 8, 0, 8, 8, 0, 0, 7, 0, 8, 0, 8, 0],
    tipCentsByDay: [0, 0, 0, 0, 0, 3_825, 0, 0, 0, 0, 0, 0, 4_150, 0],
  },
  sophie: {
    hourlyRateCents: 1_850,
    hoursByDay: [0, 6, 0, 0, 5, 0, 6, 0, 0, 6, 0, 0, 0, 5],
    tipCentsByDay: [0, 4_700, 0, 0, 0, 0, 5_925, 0, 0, 0, 0, 0, 0, 5_150],
  },
};

const plannedAdvances: PlannedAdvance[] = [
  { workerName: 'maya', periodIndex: 0, dayIndex: 2, amountCents: 12_000 },
  { workerName: 'maya', periodIndex: 0, dayIndex: 9, amountCents: 20_000 },
  { workerName: 'maya', periodIndex: 1, dayIndex: 11, amountCents: 15_000 },
  { workerName: 'maya', periodIndex: 3, dayIndex: 2, amountCents: 6_000 },
  { workerName: 'maya', periodIndex: 4, dayIndex: 10, amountCents: 17_500 },
  { workerName: 'maya', periodIndex: 5, dayIndex: 2, amountCents: 8_000 },
  { workerName: 'maya', periodIndex: 5, dayIndex: 9, amountCents: 22_000 },
  { workerName: 'maya', periodIndex: 6, dayIndex: 8, amountCents: 20_000 },
  { workerName: 'sophie', periodIndex: 2, dayIndex: 10, amountCents: 10_000 },
  { workerName: 'sophie', periodIndex: 6, dayIndex: 7, amountCents: 5_000 },
];

function isSamePosition(first: DayPosition, second: DayPosition): boolean {
  return first.periodIndex === second.periodIndex && first.dayIndex === second.dayIndex;
}

/** Returns a deterministic integer from -2 to 2, and 0 throughout the current period. */
function getVariation({ periodIndex, dayIndex }: DayPosition): number {
  return periodIndex === TODAY.periodIndex ? 0 : ((periodIndex + dayIndex * 3) % 5) - 2;
}

function buildShift(workerName: WorkerName, date: CalendarDate, hours: number): ShiftRow {
  return {
    externalId: `${workerName}-${date}`,
    contact: testWorkers[workerName].contact,
    date,
    hours,
    grossCents: Math.round(hours * rosters[workerName].hourlyRateCents),
    status: 'approved',
  };
}

function buildDeposit(
  workerName: WorkerName,
  date: CalendarDate,
  kind: DepositRow['kind'],
  amountCents: number,
): DepositRow {
  const { contact } = testWorkers[workerName];
  return { externalId: `${kind}-${workerName}-${date}`, contact, kind, amountCents };
}

/** Returns the timesheet that the employer sends on `day`. Today's shifts wait for approval. */
export function getShiftRows(day: WorkDay): ShiftRow[] {
  const rows = workerNames.flatMap((workerName) => {
    const hours = rosters[workerName].hoursByDay[day.dayIndex];
    return hours ? [buildShift(workerName, day.date, hours + getVariation(day) / 4)] : [];
  });
  if (isSamePosition(day, LATE_SHIFT_DAY))
    rows.push(buildShift('maya', addCalendarDays(day.date, -8), 4));
  if (isSamePosition(day, CORRECTION_DAY))
    rows.push(buildShift('maya', addCalendarDays(day.date, -1), 9));
  return isSamePosition(day, TODAY) ? rows.map((row) => ({ ...row, status: 'recorded' })) : rows;
}

export function getDepositRows(day: WorkDay): DepositRow[] {
  const rows = workerNames.flatMap((workerName) => {
    const tipCents = rosters[workerName].tipCentsByDay[day.dayIndex];
    return tipCents
      ? [buildDeposit(workerName, day.date, 'tip', tipCents + getVariation(day) * 725)]
      : [];
  });
  if (isSamePosition(day, BONUS_DAY)) rows.push(buildDeposit('maya', day.date, 'bonus', 15_000));
  return rows;
}

export function getAdvances(day: WorkDay): PlannedAdvance[] {
  return plannedAdvances.filter((advance) => isSamePosition(advance, day));
}
