import type { ReactElement } from 'react';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { useStartup } from '@/hooks/common/useStartup';
import { InterfaceProvider } from '@/providers/InterfaceProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { QueryCacheProvider } from '@/providers/QueryCacheProvider';
import { usePreferencesStore } from '@/stores/preferencesStore';

export default function AppLayout(): ReactElement | null {
  const isReady = useStartup();
  const appearance = usePreferencesStore((state) => state.appearance);
  if (!isReady) return null;

  return (
    <LanguageProvider>
      <QueryCacheProvider>
        <InterfaceProvider appearance={appearance}>
          <RootNavigator />
        </InterfaceProvider>
      </QueryCacheProvider>
    </LanguageProvider>
  );
}
