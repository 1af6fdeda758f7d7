import { markUnresolvedRequestsInterrupted, usePendingRequestStore } from './pendingRequestStore';
import { usePreferencesStore } from './preferencesStore';
import { useSessionStore } from './sessionStore';

const persistedStores = [usePendingRequestStore, usePreferencesStore, useSessionStore];

/** Loads the saved stores. It runs once per launch, before the first screen. */
export async function restoreStores(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
  await markUnresolvedRequestsInterrupted();
}
