import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGateways } from '@/hooks/common/useGateways';
import { unlockApp, useLockStore } from '@/stores/lockStore';

interface UnlockPrompt {
  showPrompt: () => void;
  hasFailed: boolean;
}

/** The biometric prompt of the lock screen. It opens once by itself, as soon as the app is active. */
export function useUnlockPrompt(): UnlockPrompt {
  const { t } = useTranslation();
  const { biometrics } = useGateways();
  const isAppActive = useLockStore((state) => state.isAppActive);
  const [hasFailed, setHasFailed] = useState(false);
  const promptStatus = useRef<'unopened' | 'open' | 'closed'>('unopened');

  function showPrompt(): void {
    if (promptStatus.current === 'open') return;
    promptStatus.current = 'open';
    void biometrics.authenticateOwner(t('security.lock.unlock')).then((isOwner) => {
      promptStatus.current = 'closed';
      if (isOwner) unlockApp();
      else setHasFailed(true);
    });
  }

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    if (isAppActive && promptStatus.current === 'unopened') showFirstPrompt();
  }, [isAppActive]);

  return { showPrompt, hasFailed };
}
