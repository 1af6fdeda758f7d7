import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';
import { wallets } from '@/domain/ledger/wallet';

/** A reconnection that takes less than this is not reported. */
const GRACE_PERIOD_MS = 2_500;
/** Firestore waits 10 minutes for a handshake that has stalled, so it is restarted at this interval. */
const RECONNECT_INTERVAL_MS = 20_000;

/**
 * Reports whether the server answers, which the phone's network status cannot tell, and reconnects
 * while it does not. It observes the wallet listener that Home opens anyway, so it costs no read.
 */
export function watchServerReachability(
  firestore: Firestore,
  memberId: string,
  onChange: (isReachable: boolean) => void,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let interval: ReturnType<typeof setInterval> | undefined;

  function clearTimers(): void {
    clearTimeout(timeout);
    clearInterval(interval);
  }

  function handleConnection(): void {
    clearTimers();
    onChange(true);
  }

  function handleDisconnection(): void {
    clearTimers();
    timeout = setTimeout(() => onChange(false), GRACE_PERIOD_MS);
    interval = setInterval(() => void reconnectFirestore(firestore), RECONNECT_INTERVAL_MS);
  }

  const unsubscribe = onSnapshot(
    doc(firestore, wallets.name, memberId),
    { includeMetadataChanges: true },
    ({ metadata }) => (metadata.fromCache ? handleDisconnection() : handleConnection()),
    // Only the server ends a listener with an error.
    handleConnection,
  );

  return () => {
    clearTimers();
    unsubscribe();
  };
}

/** Opens a new connection now. By default, Firestore waits for a stalled one to time out, then backs off. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
