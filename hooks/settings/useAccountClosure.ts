import type { AccountNotEmptyReason } from '@/domain/auth/api';
import { useWallet } from '@/hooks/account/useAccount';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { callFunction } from '@/services/firebase/callables';
import { endSession } from '@/services/firebase/session';

export interface ClosureBlocker {
  reason: AccountNotEmptyReason;
  /** The balance or the shortfall, and 0 for any other reason. */
  amountCents: number;
}

interface AccountClosure {
  action: ServerAction<void>;
  blocker: ClosureBlocker | null;
}

/** The wallet shows two of the reasons that an account cannot close. A refusal gives the others. */
export function useAccountClosure(): AccountClosure {
  const { balanceCents = 0, shortfallCents = 0 } = useWallet().data ?? {};
  const action = useServerAction(async (firebase) => {
    await callFunction(firebase, 'closeAccount', {});
    await endSession(firebase, 'accountClosed');
  });

  function findBlocker(): ClosureBlocker | null {
    if (balanceCents > 0) return { reason: 'balance', amountCents: balanceCents };
    if (shortfallCents > 0) return { reason: 'shortfall', amountCents: shortfallCents };
    if (action.refusal?.errorCode !== 'account_not_empty') return null;

    const reason = action.refusal.details.reason as AccountNotEmptyReason;
    return reason === 'balance' || reason === 'shortfall' ? null : { reason, amountCents: 0 };
  }

  return { action, blocker: findBlocker() };
}
