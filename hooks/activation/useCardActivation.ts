import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activationCodeSchema } from '@/domain/card/activationCode';
import { useIdempotentCall } from '@/hooks/requests/useIdempotentCall';
import type { ServerAction } from '@/hooks/requests/useServerAction';

export interface ActivationRequest {
  activationCode: string;
}

export interface CardActivation extends ServerAction<ActivationRequest> {
  /** Takes the text of every camera frame, and sends only a well-formed code not yet found wrong. */
  submitScannedText: (text: string) => void;
  /** True after a failure other than a wrong code. Frames are ignored until `reset`. */
  isScanningPaused: boolean;
}

export function useCardActivation(): CardActivation {
  const { t } = useTranslation();
  const [scanErrorMessage, setScanErrorMessage] = useState<string | null>(null);
  // Refs, because the camera reports several frames between two renders.
  const codeInFlight = useRef<string | null>(null);
  const wrongCodes = useRef(new Set<string>());

  const call = useIdempotentCall('activateCard', {
    onError(_errorMessage, { errorCode, details }) {
      if (errorCode === 'activation_code_invalid' && codeInFlight.current) {
        wrongCodes.current.add(codeInFlight.current);
      }
      codeInFlight.current = null;
      // The lockout has its own screen, and this message would be out of date when it ends.
      if (details.attemptsRemaining === 0) call.reset();
    },
  });
  const isScanningPaused =
    call.refusal !== null && call.refusal.errorCode !== 'activation_code_invalid';

  function submit(request: ActivationRequest): void {
    if (codeInFlight.current || call.disabledReason) return;
    codeInFlight.current = request.activationCode;
    setScanErrorMessage(null);
    call.submit({ request });
  }

  function submitScannedText(text: string): void {
    if (codeInFlight.current || isScanningPaused) return;

    const activationCode = activationCodeSchema.safeParse(text).data;
    if (!activationCode) {
      setScanErrorMessage(t('activation.scanner.unrecognizedCode'));
    } else if (wrongCodes.current.has(activationCode)) {
      setScanErrorMessage(call.errorMessage ?? t('errors.byCode.activation_code_invalid'));
    } else {
      submit({ activationCode });
    }
  }

  function reset(): void {
    setScanErrorMessage(null);
    call.reset();
  }

  const errorMessage = scanErrorMessage ?? call.errorMessage;
  return { ...call, submit, reset, errorMessage, submitScannedText, isScanningPaused };
}
