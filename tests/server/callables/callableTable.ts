import { memberCallables, publicCallables } from './memberCallables';
import { staffCallables } from './staffCallables';

/**
 * One row per callable. `prepareRequest(scenario)` creates what a call needs and returns a valid
 * request. `outcomes` lists the callers that reach the handler; the last one is the intended caller.
 */
export const callableTable = { ...publicCallables, ...memberCallables, ...staffCallables };
