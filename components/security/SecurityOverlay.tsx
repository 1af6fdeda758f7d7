import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHost, Wordmark } from '@/components/common';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { LockScreenContext } from '@/hooks/security/useIsBehindLockScreen';
import { useLockTimeout } from '@/hooks/security/useLockTimeout';
import { useLockStore } from '@/stores/lockStore';
import { LockScreen } from './LockScreen';

/**
 * The lock screen, or else the cover that hides the app in the app switcher. It is not a route, so no
 * link or back action can remove it.
 */
export function SecurityOverlay(): ReactElement | null {
  const styles = useStyles();
  const { isLocked, isAppActive } = useLockStore();
  useLockTimeout();

  if (isLocked) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <LockScreenContext value>
          <SheetHost>
            <LockScreen />
          </SheetHost>
        </LockScreenContext>
      </View>
    );
  }
  if (isAppActive) return null;

  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Wordmark size={36} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { alignItems: 'center', backgroundColor: colors.background, justifyContent: 'center' },
}));
