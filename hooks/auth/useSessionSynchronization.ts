import { useEffect } from 'react';
import { useGateways } from '@/hooks/common/useGateways';
import { synchronizeSession } from '@/services/firebase/session';

export function useSessionSynchronization(): void {
  const { firebase } = useGateways();
  useEffect(() => synchronizeSession(firebase), [firebase]);
}
