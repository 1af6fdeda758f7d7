import { lockApp } from './lockStore';
import { markUnresolvedRequestsInterrupted, usePendingRequestStore } from './pendingRequestStore';
import { usePreferencesStore } from './preferencesStore';
import { useSessionStore } from './sessionStore';
import { useSignUpStore } from './signUpStore';
import { markSendingMessagesFailed, useSupportStore } from './supportStore';

const persistedStores = [
  usePendingRequestStore,
  usePreferencesStore,
  useSessionStore,
  useSignUpStore,
  useSupportStore,
];

/** Loads the saved stores. It runs once per launch, before the first screen. */
export async function restoreStores(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
  lockApp();
  markSendingMessagesFailed();
  await markUnresolvedRequestsInterrupted();
}
