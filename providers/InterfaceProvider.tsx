import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost, ToastHost } from '@/components/common';

import { ThemeProvider, type ThemeProviderProps } from './ThemeProvider';

interface InterfaceProviderProps extends ThemeProviderProps {
  /** Drawn above screens, sheets and toasts: the lock screen and the privacy cover. */
  overlay?: ReactNode;
  /** Keeps everything under `overlay` mounted, but out of reach of touch, focus and screen readers. */
  isContentHidden?: boolean;
}

/** Sheets render here, so every provider that their content needs must be outside this one. */
export function InterfaceProvider({
  appearance,
  overlay,
  isContentHidden = false,
  children,
}: InterfaceProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <View
              collapsable={false}
              aria-hidden={isContentHidden}
              style={[styles.content, isContentHidden && styles.hidden]}
            >
              <SheetHost>{children}</SheetHost>
              <ToastHost />
            </View>
            {overlay}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On iOS, `display: 'none'` destroys the native views, with their scroll offsets and gestures.
  hidden: Platform.OS === 'ios' ? { opacity: 0, pointerEvents: 'none' } : { display: 'none' },
});
