import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost, ToastHost } from '@/components/common';

import { ThemeProvider, type ThemeProviderProps } from './ThemeProvider';

interface InterfaceProviderProps extends ThemeProviderProps {
  /** Drawn above screens, sheets and toasts: the lock screen and the privacy cover. */
  overlay?: ReactNode;
}

/** Sheets render here, so every provider that their content needs must be outside this one. */
export function InterfaceProvider({
  appearance,
  overlay,
  children,
}: InterfaceProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <SheetHost>{children}</SheetHost>
            <ToastHost />
            {overlay}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
