import type { Area } from '../definitions';
import { activateCard } from './activateCard';
import { lockCard } from './lockCard';
import { cardOrderTask } from './orderCard';
import { reissueCard } from './reissueCard';
import { reportLost } from './reportLost';

export const cardArea = {
  callables: { activateCard, lockCard, reissueCard, reportLost },
  outboxTasks: [cardOrderTask],
} satisfies Area;
