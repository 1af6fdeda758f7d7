import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { playHaptic } from '@/services/device/haptics';

import { Icon } from './Icon';
import { menuRowStyles } from './menuRowStyles';
import { RowContainer } from './RowContainer';
import { RowText } from './RowText';

interface OptionRowProps {
  title: string;
  /** An `Icon` or a `CategoryIcon`. */
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** One option of a single choice. */
export function OptionRow({
  title,
  leading,
  isSelected,
  onPress,
  isDisabled = false,
}: OptionRowProps): ReactElement {
  const styles = useStyles();

  function selectOption(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <RowContainer
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={selectOption}
      style={menuRowStyles.row}
    >
      {leading ? <View style={menuRowStyles.control}>{leading}</View> : null}
      <RowText title={title} titleTone={isDisabled ? 'disabled' : 'default'} />
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon icon={Check} size={14} strokeWidth={3} tone="onAccent" />}
      </View>
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    alignItems: 'center',
    borderColor: colors.disabledText,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  selectedIndicator: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
