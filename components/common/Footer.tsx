import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';

const MAX_VISIBLE_HEIGHT_RATIO = 0.55;

function BoundedScrollView({ children }: { children: ReactNode }): ReactElement {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * MAX_VISIBLE_HEIGHT_RATIO;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={{ maxHeight }}
    >
      {children}
    </ScrollView>
  );
}

interface FooterProps {
  children: ReactNode;
  /** Draws a line at the top, for content that scrolls under the footer. */
  hasDivider: boolean;
  onHeightChange: (height: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The actions of a screen or a sheet. In large text they scroll rather than fill the window. */
export function Footer({ children, hasDivider, onHeightChange, style }: FooterProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const actions = <View style={styles.actions}>{children}</View>;

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.footer, hasDivider && styles.divided, style]}
    >
      {hasLargeText ? <BoundedScrollView>{actions}</BoundedScrollView> : actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    backgroundColor: colors.background,
    borderTopColor: colors.background,
    borderTopWidth: sizes.border,
  },
  divided: { borderTopColor: colors.border },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
