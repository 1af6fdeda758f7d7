import type { ManualClock } from '@/dev/server/manualClock';
import { addCalendarDays, getDateInTimeZone } from '@/domain/calendar';
import type { Dependencies } from '@/functions/src/dependencies';
import { createSeedAccounts } from './accounts';
import { planAtmEvents } from './atms';
import { planCardEvents } from './card';
import { planMembershipEvents } from './membership';
import { markOldNotificationsRead } from './notifications';
import { planPayEvents } from './pay';
import { HISTORY_DAY_COUNT } from './payData';
import { getSeedTime, SEED_TIME_ZONE } from './seedContext';
import { planSupportEvents } from './support';
import { planTransferEvents } from './transfers';

/** Creates the test accounts and runs their history up to the time on `clock`, the clock of `dependencies`. */
export async function runSeed(dependencies: Dependencies, clock: ManualClock): Promise<void> {
  const endTime = clock.getCurrentTime();
  const today = getDateInTimeZone(endTime, SEED_TIME_ZONE);
  const firstDate = addCalendarDays(today, 1 - HISTORY_DAY_COUNT);
  const startTime = getSeedTime(firstDate, 0);
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addCalendarDays(firstDate, index),
  );

  clock.setTime(startTime);
  const accounts = await createSeedAccounts(dependencies, firstDate);
  const context = { ...accounts, dependencies, dates, today, startTime, endTime };
  const events = [
    ...planMembershipEvents(context),
    ...planPayEvents(context),
    ...planCardEvents(context),
    ...planAtmEvents(context),
    ...planTransferEvents(context),
    ...planSupportEvents(context),
  ];
  events.sort((first, second) => first.time.getTime() - second.time.getTime());

  for (const event of events.filter(({ time }) => time <= endTime)) {
    clock.setTime(event.time);
    await event.run();
  }
  clock.setTime(endTime);
  await markOldNotificationsRead(context);
}
