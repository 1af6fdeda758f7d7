import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { AMOUNT_FRACTION_SCALE, AMOUNT_LINE_HEIGHT_EM } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/common/useFormatters';

interface TypedCurrencySymbolProps {
  typedText: string;
  fontSize: number;
  tone: Tone;
}

/**
 * Draws "$" beside the text of a centred input that covers the same area. A hidden copy of the text
 * positions it, so the symbol is never part of what the member edits.
 */
export function TypedCurrencySymbol({
  typedText,
  fontSize,
  tone,
}: TypedCurrencySymbolProps): ReactElement | null {
  const isSuffix = useFormatters().language === 'fr';
  if (typedText === '' || typedText.includes('$')) return null;

  const lineStyle = { fontSize, lineHeight: fontSize * AMOUNT_LINE_HEIGHT_EM };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.row, isSuffix && styles.reversed]}>
        <AppText
          allowFontScaling={false}
          align={isSuffix ? 'left' : 'right'}
          tone={isSuffix && tone === 'default' ? 'muted' : tone}
          weight="semibold"
          style={[
            styles.side,
            lineStyle,
            isSuffix && { fontSize: fontSize * AMOUNT_FRACTION_SCALE },
          ]}
        >
          $
        </AppText>
        <AppText allowFontScaling={false} weight="semibold" style={[styles.hidden, lineStyle]}>
          {typedText}
        </AppText>
        <View style={styles.side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { alignItems: 'baseline', flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse', gap: spacing.xs },
  side: { flex: 1 },
  hidden: { opacity: 0 },
});
