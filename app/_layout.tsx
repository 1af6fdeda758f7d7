import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { CrashScreen } from '@/components/errors/CrashScreen';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { SecurityOverlay } from '@/components/security/SecurityOverlay';
import { useStartup } from '@/hooks/common/useStartup';
import { InterfaceProvider } from '@/providers/InterfaceProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { QueryCacheProvider } from '@/providers/QueryCacheProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { useLockStore } from '@/stores/lockStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function ErrorBoundary({ error }: { error: Error }): ReactElement {
  // A stored preference may be what failed, so this reads the scheme that was last applied.
  const appearance = useColorScheme() === 'light' ? 'light' : 'dark';

  return (
    <ThemeProvider appearance={appearance}>
      <CrashScreen error={error} />
    </ThemeProvider>
  );
}

export default function AppLayout(): ReactElement | null {
  const isReady = useStartup();
  const appearance = usePreferencesStore((state) => state.appearance);
  const isLocked = useLockStore((state) => state.isLocked);
  if (!isReady) return null;

  return (
    <LanguageProvider>
      <QueryCacheProvider>
        <InterfaceProvider
          appearance={appearance}
          isContentHidden={isLocked}
          overlay={<SecurityOverlay />}
        >
          <RootNavigator />
        </InterfaceProvider>
      </QueryCacheProvider>
    </LanguageProvider>
  );
}
