import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import { AMOUNT_FRACTION_SCALE } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/common/useFormatters';

interface TypedCurrencySymbolProps {
  typedText: string;
  fontSize: number;
}

/**
 * Draws "$" beside the text of a centred input that covers the same area. A hidden copy of the text
 * positions it, so the symbol is never part of what the member edits.
 */
export function TypedCurrencySymbol({
  typedText,
  fontSize,
}: TypedCurrencySymbolProps): ReactElement | null {
  const isSuffix = useFormatters().language === 'fr';
  if (typedText === '' || typedText.includes('$')) return null;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.row, isSuffix && styles.reversed]}>
      <AppText
        allowFontScaling={false}
        align={isSuffix ? 'left' : 'right'}
        tone="muted"
        weight="semibold"
        style={[styles.side, { fontSize: fontSize * AMOUNT_FRACTION_SCALE, lineHeight: fontSize }]}
      >
        $
      </AppText>
      <AppText allowFontScaling={false} weight="semibold" style={[styles.hidden, { fontSize }]}>
        {typedText}
      </AppText>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  side: { flex: 1 },
  hidden: { opacity: 0 },
});
