import type { Language } from '@/domain/language';
import { createPersistedStore } from './createPersistedStore';

export interface DevicePreferences {
  appearance: 'dark' | 'light' | 'system';
  /** null follows the language of the phone. */
  language: Language | null;
  isBalanceHidden: boolean;
}

/** Choices that belong to the phone rather than to a member, so they outlast a sign-out. */
export const usePreferencesStore = createPersistedStore<DevicePreferences>('preferences', {
  appearance: 'dark',
  language: null,
  isBalanceHidden: false,
});
