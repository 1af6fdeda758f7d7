import { useEffect } from 'react';
import type { Language } from '@/domain/language';
import { useSession } from '@/hooks/auth/useSession';
import { useGateways } from '@/hooks/common/useGateways';
import { updatePreferences } from '@/services/firebase/account';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { updateSession, useSessionStore } from '@/stores/sessionStore';

/** Changes the app's language at once, also offline or signed out. */
export function selectLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
  updateSession({ unsavedLanguage: language });
}

/** Saves a selected language to the member's preferences, for the messages that the server sends. */
export function useLanguagePreference(): void {
  const { firebase } = useGateways();
  const { memberId, unsavedLanguage } = useSession();

  useEffect(() => {
    if (!unsavedLanguage) return;
    // Firestore holds the write while offline. The next launch repeats one that did not complete.
    updatePreferences(firebase, memberId, { language: unsavedLanguage })
      .then(() => {
        const isLatest = useSessionStore.getState().session?.unsavedLanguage === unsavedLanguage;
        if (isLatest) updateSession({ unsavedLanguage: null });
      })
      .catch(() => undefined);
  }, [firebase, memberId, unsavedLanguage]);
}
