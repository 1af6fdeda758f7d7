import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '@/functions/src/gateways/clock';

/** A clock whose time changes only through `setTime` and `advanceBy`. */
export interface ManualClock extends Clock {
  setTime(time: Date | string): void;
  advanceBy(duration: Duration): void;
}

export function createManualClock(initialTime: Date | string): ManualClock {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => currentTime,
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceBy(duration) {
      currentTime = add(currentTime, duration);
    },
  };
}
