import type { CardStatus } from './card';

export type CardAction = 'activate' | 'lock' | 'unlock' | 'reportLost' | 'replace';

/** `lock` and `unlock` name a target status, so repeating either one succeeds. */
const transitions: Record<CardStatus, Partial<Record<CardAction, CardStatus>>> = {
  inactive: { activate: 'active', replace: 'replaced' },
  active: { lock: 'locked', unlock: 'active', reportLost: 'lost' },
  locked: { lock: 'locked', unlock: 'active', reportLost: 'lost' },
  lost: { replace: 'replaced' },
  replaced: {},
};

/** Returns the status after `action`, or null if `status` does not allow it. */
export function getNextCardStatus(status: CardStatus, action: CardAction): CardStatus | null {
  return transitions[status][action] ?? null;
}
