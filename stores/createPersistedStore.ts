import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/**
 * Creates a store saved in AsyncStorage as `sunup.<name>`. `restoreStores` loads it at launch. A change
 * that a saved state does not satisfy needs a new `version` and a `migrate` function.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: `sunup.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (savedState) => ({ ...initialState, ...(savedState as Partial<State>) }),
    }),
  );
}
