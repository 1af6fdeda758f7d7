import { useIdempotentCall } from '@/hooks/requests/useIdempotentCall';
import type { ServerAction } from '@/hooks/requests/useServerAction';

/** Locks the current card with `submit(true)` and unlocks it with `submit(false)`, repeatedly. */
export function useCardLock(): ServerAction<boolean> {
  const call = useIdempotentCall('lockCard');

  return {
    ...call,
    submit(locked) {
      call.reset();
      call.submit({ request: { locked } });
    },
  };
}
