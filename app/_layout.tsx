import type { ReactElement } from 'react';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { SecurityOverlay } from '@/components/security/SecurityOverlay';
import { useStartup } from '@/hooks/common/useStartup';
import { InterfaceProvider } from '@/providers/InterfaceProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { QueryCacheProvider } from '@/providers/QueryCacheProvider';
import { useLockStore } from '@/stores/lockStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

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
