import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/layout';
import { Chip } from './Chip';
import { SectionHeader } from './SectionHeader';

interface ChipGroupProps<Value extends string> {
  title: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | undefined;
  /** Called with undefined when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
}

/** A titled choice of at most one option. */
export function ChipGroup<Value extends string>({
  title,
  options,
  getLabel,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <SectionHeader variant="label" title={title} />
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { columnGap: spacing.sm, rowGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
