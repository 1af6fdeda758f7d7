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

/**
 * Reports whether the server answers, which the phone's network status cannot tell. It observes the
 * wallet listener that Home opens anyway, so it costs no document read.
 */
export function watchServerReachability(
  firestore: Firestore,
  memberId: string,
  onChange: (isReachable: boolean) => void,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = onSnapshot(
    doc(firestore, wallets.name, memberId),
    { includeMetadataChanges: true },
    ({ metadata }) => {
      clearTimeout(timeout);
      if (metadata.fromCache) timeout = setTimeout(() => onChange(false), GRACE_PERIOD_MS);
      else onChange(true);
    },
    // Only the server ends a listener with an error.
    () => {
      clearTimeout(timeout);
      onChange(true);
    },
  );

  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** Opens a new connection now. Left alone, Firestore waits for a dead one to time out, then backs off. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
