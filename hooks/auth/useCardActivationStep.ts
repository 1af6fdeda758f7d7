import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { updateSession } from '@/stores/sessionStore';
import { useSession } from './useSession';

const ACTIVATION_PATH = '/card/activate';

/** Opens Activate card over Home once, as the last step of sign-up. */
export function useCardActivationStep(): void {
  const { isCardActivationDue } = useSession();
  const isOpen = usePathname() === ACTIVATION_PATH;

  useEffect(() => {
    if (!isCardActivationDue) return;
    if (isOpen) updateSession({ isCardActivationDue: false });
    else router.push(ACTIVATION_PATH);
  }, [isCardActivationDue, isOpen]);
}
