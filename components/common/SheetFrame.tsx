import BottomSheet from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/layout';
import { timings } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useIsBehindLockScreen } from '@/hooks/security/useIsBehindLockScreen';

import { SheetBody, type SheetContent } from './SheetBody';
import { RegisterSheetContext } from './SheetHost';

const HANDLE_HEIGHT = 4;
const HANDLE_MARGIN = 10;

export interface SheetProps extends SheetContent {
  isOpen: boolean;
  /** Called on a swipe down, a backdrop press or Android back; it must set `isOpen` to false. */
  onClose: () => void;
  /** Names a sheet that has no `title`. */
  'aria-label'?: string;
  /** Pass false while a request is pending. */
  isDismissable?: boolean;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** The mounted part of a `Sheet`: its backdrop, gestures, keyboard avoidance and back handling. */
export function SheetFrame({
  isOpen,
  onClose,
  title,
  'aria-label': ariaLabel = title,
  isDismissable = true,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Large text often fills the sheet's height, and the backdrop must remain a touch target.
  const topInset = insets.top + (useHasLargeText() ? sizes.touchTarget : spacing.sm);
  const maxBodyHeight = useWindowDimensions().height - topInset - HANDLE_HEIGHT - 2 * HANDLE_MARGIN;
  const bottomInset = Math.max(insets.bottom, spacing.lg);
  const registerSheet = useContext(RegisterSheetContext);
  const isBehindLockScreen = useIsBehindLockScreen();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  useAnnouncement(ariaLabel);

  function requestClose(): void {
    if (isOpen && isDismissable) onClose();
  }

  // A request can become pending while a swipe is still closing the sheet.
  function finishSwipeDown(): void {
    if (isOpen && !isDismissable) sheetRef.current?.expand();
    requestClose();
  }

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return undefined;
    }
    // Reverses a closing animation; on mount the sheet opens by itself.
    sheetRef.current?.expand();
    return registerSheet?.();
  }, [isOpen, registerSheet]);

  useEffect(() => {
    if (isBehindLockScreen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return isOpen;
    });
    return () => subscription.remove();
  });

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={ariaLabel}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so the sheet rises by that much less.
        keyboardVerticalOffset={spacing.md - bottomInset}
        style={styles.container}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            disabled={!isDismissable}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <View style={styles.container}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            animatedIndex={animatedIndex}
            animationConfigs={timings.medium}
            backgroundComponent={null}
            enablePanDownToClose={isDismissable}
            handleComponent={SheetHandle}
            onClose={finishSwipeDown}
            style={styles.sheet}
            topInset={topInset}
          >
            <SheetBody
              title={title}
              footer={footer}
              bottomInset={bottomInset}
              maxHeight={maxBodyHeight}
            >
              {children}
            </SheetBody>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.strongTrack,
    borderRadius: radii.pill,
    height: HANDLE_HEIGHT,
    marginVertical: HANDLE_MARGIN,
    width: 40,
  },
}));
