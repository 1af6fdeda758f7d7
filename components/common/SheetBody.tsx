import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Footer } from './Footer';

export interface SheetContent {
  title?: string;
  children?: ReactNode;
  /** Stays at the bottom, above the keyboard, while `children` scroll. */
  footer?: ReactNode;
}

interface SheetBodyProps extends SheetContent {
  bottomInset: number;
  /** The height above which the content scrolls. */
  maxHeight: number;
}

export function SheetBody({
  title,
  children,
  footer,
  bottomInset,
  maxHeight,
}: SheetBodyProps): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isOverflowing, setIsOverflowing] = useState(false);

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
        onContentSizeChange={(_width, height) => setIsOverflowing(height > maxHeight)}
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
        <Footer
          hasDivider={isOverflowing}
          onHeightChange={setFooterHeight}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomInset }]}
        >
          {footer}
        </Footer>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md },
});
