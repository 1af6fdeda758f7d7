import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fontAssets } from '@/constants/fonts';
import { restoreStores } from '@/stores/restoreStores';

/** Loads the fonts and the saved stores, neither of which needs the network. Returns true when done. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresRestored, setAreStoresRestored] = useState(false);

  useEffect(() => {
    void restoreStores().finally(() => setAreStoresRestored(true));
  }, []);

  return areStoresRestored && (areFontsLoaded || fontError !== null);
}
