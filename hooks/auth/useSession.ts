import { useState } from 'react';
import { useSessionStore, type Session } from '@/stores/sessionStore';

/** Returns the session of a member's screen, which may render once more after the session has ended. */
export function useSession(): Session {
  const currentSession = useSessionStore((state) => state.session);
  const [sessionAtMount] = useState(currentSession);
  const session = currentSession ?? sessionAtMount;
  if (!session) throw new Error('useSession was called while signed out');
  return session;
}
