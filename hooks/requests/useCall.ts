import type { CallableName, IdempotentCallableName, InputOf, ResponseOf } from '@/domain/api';
import { callFunction } from '@/services/firebase/callables';
import { useServerAction, type ActionOptions, type ServerAction } from './useServerAction';

/** The action for a callable that has no idempotency key. */
export function useCall<Name extends Exclude<CallableName, IdempotentCallableName>>(
  name: Name,
  options?: ActionOptions<InputOf<Name>, ResponseOf<Name>>,
): ServerAction<InputOf<Name>> {
  return useServerAction((firebase, input) => callFunction(firebase, name, input), options);
}
