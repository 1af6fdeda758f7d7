import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import type { Tone } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

import { AppText } from './AppText';
import { MaskDots } from './MaskDots';
import { RowContainer } from './RowContainer';
import { RowText } from './RowText';

/** On a narrow window, a longer amount would leave too little width for the title's words. */
const MAX_INLINE_AMOUNT_LENGTH = 11;

interface ListRowProps {
  /** An `IconCircle`, a `CategoryIcon` or an `Avatar`. */
  leading?: ReactNode;
  title: string;
  subtitle?: string | null;
  subtitleTone?: Tone;
  /** A formatted amount. */
  amount?: string;
  amountTone?: Tone;
  /** Strikes `amount` through, for money that did not move. */
  isAmountStruck?: boolean;
  /** Draws dots in place of `amount`, which only a screen reader then gets. */
  isAmountMasked?: boolean;
  caption?: string | null;
  captionTone?: Tone;
  /** An element at the end; it may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Omits `leading` on a narrow window, where a panel's padding leaves no room for it. */
  isInPanel?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

/** A row of history; the amount moves under the title where both would not fit. */
export function ListRow({
  leading,
  title,
  subtitle,
  subtitleTone,
  amount,
  isAmountStruck = false,
  isAmountMasked = false,
  amountTone = isAmountStruck ? 'muted' : 'default',
  caption,
  captionTone = 'muted',
  trailing,
  isInPanel = false,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const isAmountLong = !isAmountMasked && (amount?.length ?? 0) > MAX_INLINE_AMOUNT_LENGTH;
  const isStacked = hasLargeText || (isNarrow && isAmountLong);

  return (
    <RowContainer
      accessible={onPress !== undefined || !trailing}
      aria-label={ariaLabel ?? [title, subtitle, amount, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      {!(isNarrow && isInPanel) && leading}
      <RowText title={title} titleLineCount={2} subtitle={subtitle} subtitleTone={subtitleTone} />
      {amount || caption ? (
        <View style={isStacked ? styles.stackedValues : styles.values}>
          {isAmountMasked && (
            <View style={styles.mask}>
              <MaskDots />
            </View>
          )}
          {amount && !isAmountMasked ? (
            <AppText
              weight="semibold"
              tone={amountTone}
              align="right"
              style={isAmountStruck && styles.struck}
            >
              {amount}
            </AppText>
          ) : null}
          {caption ? (
            <AppText variant="caption" tone={captionTone} align="right">
              {caption}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {trailing}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    minHeight: sizes.listRow,
    paddingVertical: spacing.sm,
  },
  stackedRow: { flexWrap: 'wrap' },
  values: { gap: 1, maxWidth: '45%' },
  stackedValues: { width: '100%' },
  mask: { alignSelf: 'flex-end', paddingVertical: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
