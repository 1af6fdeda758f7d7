import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '@/components/common';
import { spacing } from '@/constants/layout';
import { TYPE_GROUPS, type TypeGroup } from '@/domain/transactions/filters';

/** How much of the row stays visible before the selected chip. */
const SCROLL_MARGIN = 120;

interface TypeGroupChipsProps {
  value: TypeGroup | undefined;
  onChange: (typeGroup: TypeGroup | undefined) => void;
}

/** A scrolling row of the type filters, which keeps the selected one in view. */
export function TypeGroupChips({ value, onChange }: TypeGroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetByGroup = useRef(new Map<TypeGroup | undefined, number>());

  useEffect(() => {
    const x = Math.max(0, (offsetByGroup.current.get(value) ?? 0) - SCROLL_MARGIN);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {[undefined, ...TYPE_GROUPS].map((typeGroup) => (
        <View
          key={typeGroup ?? 'all'}
          onLayout={(event) => offsetByGroup.current.set(typeGroup, event.nativeEvent.layout.x)}
        >
          <Chip
            label={t(`transactions.filters.typeGroups.${typeGroup ?? 'all'}`)}
            isSelected={typeGroup === value}
            onPress={() => onChange(typeGroup)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
