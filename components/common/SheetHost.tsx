import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/common/useTheme';

/** Registers an open sheet with its host and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Draws every `Sheet` among `children` above them, and hides them from TalkBack meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <View style={styles.layer}>
      <RegisterSheetContext value={registerSheet}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.layer}
          >
            {children}
          </View>
        </PortalProvider>
      </RegisterSheetContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { backgroundColor: colors.background, flex: 1 },
}));
