import { useState } from 'react';
import { isPasswordEntryRecent } from '@/domain/security/timeouts';
import { useSession } from '@/hooks/auth/useSession';
import { updateSession } from '@/stores/sessionStore';

export interface PasswordPrompt {
  isOpen: boolean;
  onClose: () => void;
  onConfirmed: () => void;
}

interface PasswordConfirmation {
  /** Runs `action` at once, or after the member has entered the password, or never if they cancel. */
  runAfterConfirmation: (action: () => void) => void;
  /** The props of the `PasswordConfirmationSheet` that the caller renders. */
  sheetProps: PasswordPrompt;
}

/** Guards an action by the password, unless biometric unlock is on or it was entered recently. */
export function usePasswordConfirmation(): PasswordConfirmation {
  const { biometricUnlock, passwordEnteredAtMs } = useSession();
  const [deferredAction, setDeferredAction] = useState<{ run: () => void } | null>(null);

  function runAfterConfirmation(action: () => void): void {
    if (biometricUnlock === 'on' || isPasswordEntryRecent(passwordEnteredAtMs, Date.now())) {
      action();
    } else {
      // Otherwise, setting the phone's clock back could make the expired entry recent again.
      updateSession({ passwordEnteredAtMs: null });
      setDeferredAction({ run: action });
    }
  }

  return {
    runAfterConfirmation,
    sheetProps: {
      isOpen: deferredAction !== null,
      onClose: () => setDeferredAction(null),
      onConfirmed() {
        setDeferredAction(null);
        deferredAction?.run();
      },
    },
  };
}
