import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { AppText } from '@/components/common';
import { AMOUNT_FRACTION_SCALE, AMOUNT_LINE_HEIGHT_EM } from '@/constants/fonts';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/common/useFormatters';

/** The suffix includes the space before it. */
const symbolWidthsEm = { prefix: 0.7, suffix: 0.9 };

interface TypedCurrencySymbolProps {
  typedText: string;
  fontSize: number;
  tone: Tone;
  /** A centred input that fills its parent. */
  children: ReactNode;
}

function getSizeStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * AMOUNT_LINE_HEIGHT_EM };
}

/**
 * Draws "$" beside the text of an input. A hidden copy of the text positions it, so the symbol is
 * never part of what the member edits.
 */
export function TypedCurrencySymbol({
  typedText,
  fontSize,
  tone,
  children,
}: TypedCurrencySymbolProps): ReactElement {
  const isSuffix = useFormatters().language === 'fr';
  const hasSymbol = typedText !== '' && !typedText.includes('$');
  const symbolFontSize = isSuffix ? fontSize * AMOUNT_FRACTION_SCALE : fontSize;
  // The inset centres the text and the symbol together.
  const inset = hasSymbol ? symbolFontSize * symbolWidthsEm[isSuffix ? 'suffix' : 'prefix'] : 0;

  return (
    <View style={[styles.container, isSuffix ? { right: inset } : { left: inset }]}>
      {hasSymbol && (
        <View aria-hidden style={[styles.row, isSuffix && styles.reversed]}>
          <View style={[styles.side, !isSuffix && styles.reversed]}>
            <AppText
              allowFontScaling={false}
              align="right"
              tone={isSuffix && tone === 'default' ? 'muted' : tone}
              weight="semibold"
              style={[getSizeStyle(symbolFontSize), { width: inset }]}
            >
              $
            </AppText>
          </View>
          <AppText
            allowFontScaling={false}
            weight="semibold"
            style={[styles.hidden, getSizeStyle(fontSize)]}
          >
            {typedText}
          </AppText>
          <View style={styles.side} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  row: { alignItems: 'baseline', flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
  side: { flex: 1, flexDirection: 'row' },
  hidden: { opacity: 0 },
});
