import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useScrollOverflow } from '@/hooks/common/useScrollOverflow';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { Footer } from './Footer';
import { ScreenGlow } from './ScreenGlow';

/** Space kept under the caret for the rest of the field and its error. */
const FOCUSED_FIELD_CLEARANCE = 56;
/** The clearance of a large-text form whose button follows its field instead of being in a footer. */
const FIELD_AND_BUTTON_CLEARANCE = 150;

interface ScreenProps {
  children: ReactNode;
  /** Stays at the top: a `ScreenHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasGlow?: boolean;
  /** Pass false when `children` is a list; the body then fills the screen and has no padding. */
  isScrollable?: boolean;
  /** Whether that list continues under the footer; see `useScrollOverflow`. */
  isListOverflowing?: boolean;
  /** Leaves the bottom inset to the tab bar. */
  isTabScreen?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every route: safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  hasGlow = false,
  isScrollable = true,
  isListOverflowing = false,
  isTabScreen = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const fieldClearance =
    useHasLargeText() && !footer ? FIELD_AND_BUTTON_CLEARANCE : FOCUSED_FIELD_CLEARANCE;
  const bottomInset = isTabScreen ? 0 : Math.max(insets.bottom, spacing.md);
  // The keyboard covers the bottom inset, so the footer rises by that much less.
  const keyboardOverlap = bottomInset - spacing.sm;

  const footerView = footer ? (
    <Footer
      hasDivider={isOverflowing || isListOverflowing}
      onHeightChange={setFooterHeight}
      style={styles.footer}
    >
      {footer}
    </Footer>
  ) : null;

  return (
    <View
      style={[
        styles.screen,
        { paddingBottom: bottomInset, paddingTop: Math.max(insets.top, spacing.sm) },
      ]}
    >
      {hasGlow && <ScreenGlow />}
      {header}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            {...scrollViewProps}
            bottomOffset={(footer ? footerHeight : 0) + fieldClearance}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: keyboardOverlap }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.sm}
          style={styles.body}
        >
          <View style={[styles.body, contentStyle]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: { paddingBottom: spacing.xs, paddingTop: spacing.sm },
}));
