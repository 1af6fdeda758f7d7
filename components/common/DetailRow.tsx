import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContainer } from './RowContainer';

/** The length of a large amount, such as "−123 456,78 $". */
const MAX_SHORT_VALUE_LENGTH = 13;

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a `Badge`. */
  value: ReactNode;
  valueTone?: Tone;
  /** Drawn after the value, to show what `onPress` does. */
  valueIcon?: LucideIcon;
  /** Like `valueIcon`, but drawn after the label, so that a column of amounts stays aligned. */
  labelIcon?: LucideIcon;
  /** Marks a total: a bright label and an accent value. */
  isEmphasized?: boolean;
  /** Draws a legend dot before the label. */
  dotColor?: string;
  onPress?: () => void;
  'aria-label'?: string;
}

/** When both do not fit, the label wraps beside a short value, and a long value moves under it. */
export function DetailRow({
  label,
  value,
  isEmphasized = false,
  valueTone = isEmphasized ? 'accent' : 'default',
  valueIcon,
  labelIcon,
  dotColor,
  ...containerProps
}: DetailRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isValueShort =
    typeof value === 'string' && value.length <= MAX_SHORT_VALUE_LENGTH && !hasLargeText;

  return (
    <RowContainer {...containerProps} style={[styles.row, !isValueShort && styles.wrappingRow]}>
      <View style={[styles.cell, styles.labelCell]}>
        {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
        <AppText
          variant="detail"
          tone={isEmphasized ? 'default' : 'muted'}
          weight={isEmphasized ? 'medium' : 'regular'}
          style={styles.text}
        >
          {label}
        </AppText>
        {labelIcon && <Icon icon={labelIcon} size={15} tone="muted" />}
      </View>
      <View style={[styles.cell, styles.valueCell]}>
        {typeof value === 'string' || typeof value === 'number' ? (
          <AppText
            variant="detail"
            tone={valueTone}
            weight={isEmphasized ? 'semibold' : 'medium'}
            align="right"
            style={styles.text}
          >
            {value}
          </AppText>
        ) : (
          value
        )}
        {valueIcon && (
          <Icon icon={valueIcon} size={15} tone={valueTone === 'default' ? 'muted' : valueTone} />
        )}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    minHeight: 45,
    paddingVertical: spacing.md,
    rowGap: spacing.xxs,
  },
  wrappingRow: { flexWrap: 'wrap' },
  cell: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  labelCell: { flexShrink: 1 },
  valueCell: { flexGrow: 1, justifyContent: 'flex-end' },
  text: { flexShrink: 1, minWidth: 0 },
  dot: { borderRadius: radii.pill, height: 8, width: 8 },
});
