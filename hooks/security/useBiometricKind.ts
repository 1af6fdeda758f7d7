import { useEffect, useState } from 'react';
import { useGateways } from '@/hooks/common/useGateways';
import type { BiometricKind } from '@/services/device/biometrics';
import { useLockStore } from '@/stores/lockStore';

/**
 * Returns the phone's enrolled biometric, null if it has none, or undefined until that is known. It
 * checks again when the app returns, for example from the phone's settings.
 */
export function useBiometricKind(): BiometricKind | null | undefined {
  const { biometrics } = useGateways();
  const isAppActive = useLockStore((state) => state.isAppActive);
  const [kind, setKind] = useState<BiometricKind | null>();

  useEffect(() => {
    if (isAppActive) void biometrics.getEnrolledKind().then(setKind);
  }, [biometrics, isAppActive]);

  return kind;
}
