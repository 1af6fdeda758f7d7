import { waitFor } from '@testing-library/react-native';
import { HOME_COLLECTIONS } from '@/dev/browser/savedCache';
import { createCachePersistence } from '@/services/queryCache';

/** Waits until everything that Home shows is in AsyncStorage. */
export function waitForSavedHome() {
  return waitFor(async () => {
    const { clientState } = await createCachePersistence().persister.restoreClient();
    const collectionNames = clientState.queries.map(({ queryKey }) => queryKey[0]);
    expect(collectionNames).toEqual(expect.arrayContaining(HOME_COLLECTIONS));
  });
}

/** Rewrites the saved cache as if the server had last confirmed it at `time`. */
export async function backdateSavedCache(time) {
  const { persister } = createCachePersistence();
  const savedClient = await persister.restoreClient();
  for (const { state } of savedClient.clientState.queries) state.dataUpdatedAt = time.getTime();
  await persister.persistClient(savedClient);
}
