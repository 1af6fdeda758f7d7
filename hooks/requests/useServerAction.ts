import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRefusal, type RefusalError } from '@/domain/errors';
import { useGateways } from '@/hooks/common/useGateways';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { playHaptic } from '@/services/device/haptics';
import type { FirebaseClient } from '@/services/firebase/client';
import { useErrorMessage } from './useErrorMessage';

/** The callbacks run only if the component is still mounted. */
export interface ActionOptions<Input, Output> {
  onSuccess?: (output: Output, input: Input) => void;
  onError?: (errorMessage: string, refusal: RefusalError) => void;
}

export interface ServerAction<Input> {
  /** Does nothing while the action is pending or disabled, so a double tap sends once. */
  submit: (input: Input) => void;
  /** Clears the refusal and `isSuccess`. */
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  refusal: RefusalError | null;
  errorMessage: string | null;
  /** Why the action cannot be submitted now, as a sentence, or null if it can. */
  disabledReason: string | null;
}

/** The state of a member's action that needs the server. It is never queued to run later. */
export function useServerAction<Input = void, Output = void>(
  performAction: (firebase: FirebaseClient, input: Input) => Promise<Output>,
  { onSuccess, onError }: ActionOptions<Input, Output> = {},
): ServerAction<Input> {
  const { t } = useTranslation();
  const { firebase } = useGateways();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  // `isPending` changes only at the next render, which a second tap can precede.
  const isInFlight = useRef(false);

  const mutation = useMutation<Output, RefusalError, Input>({
    async mutationFn(input) {
      try {
        return await performAction(firebase, input);
      } catch (error) {
        playHaptic('error');
        throw parseRefusal(error);
      } finally {
        isInFlight.current = false;
      }
    },
  });

  function submit(input: Input): void {
    if (isInFlight.current || isOffline) return;
    isInFlight.current = true;
    mutation.mutate(input, {
      onSuccess,
      onError: (refusal) => onError?.(getErrorMessage(refusal), refusal),
    });
  }

  function reset(): void {
    if (!isInFlight.current) mutation.reset();
  }

  return {
    submit,
    reset,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    refusal: mutation.error,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
    disabledReason: isOffline ? t('connection.actionDisabled') : null,
  };
}
