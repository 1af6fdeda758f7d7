import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { AppText } from './AppText';

export interface SheetContent {
  title?: string;
  children?: ReactNode;
  /** Stays at the bottom, above the keyboard, while `children` scroll. */
  footer?: ReactNode;
}

interface SheetBodyProps extends SheetContent {
  bottomInset: number;
}

export function SheetBody({ title, children, footer, bottomInset }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  // The keyboard shortens the scroll view, and a sheet's field is its last child.
  function scrollToField(): void {
    if (Keyboard.isVisible()) scrollRef.current?.scrollToEnd({ animated: false });
  }

  // The library sizes the sheet to the scroll content, so the footer overlaps that content's padding.
  return (
    <>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToField}
      >
        <View style={[styles.content, { paddingBottom: footer ? footerHeight : bottomInset }]}>
          {title ? (
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomInset }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    backgroundColor: colors.background,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
}));
