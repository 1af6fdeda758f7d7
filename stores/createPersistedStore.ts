import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/**
 * Creates a store saved in AsyncStorage as `sunup.<name>`. `restoreStores` loads it at launch. A change
 * that a saved state does not satisfy needs a `format` with the next version and its migration.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  format: Pick<PersistOptions<State, unknown>, 'version' | 'migrate'> = { version: 1 },
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: `sunup.${name}`,
      ...format,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (savedState) => ({ ...initialState, ...(savedState as Partial<State>) }),
    }),
  );
}
