import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { playHaptic } from '@/services/device/haptics';

import { Icon } from './Icon';
import { menuRowStyles } from './menuRowStyles';
import { RowContainer } from './RowContainer';
import { RowText } from './RowText';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

/** A menu row that toggles its switch when any part of it is pressed. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  isOn,
  onChange,
  isDisabled = false,
  isPending = false,
}: SwitchRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const tone = isDisabled ? 'disabled' : 'default';

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <RowContainer
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      aria-busy={isPending}
      accessibilityHint={subtitle}
      isDisabled={isDisabled || isPending}
      onPress={toggleValue}
      style={menuRowStyles.row}
    >
      {icon && !hasLargeText && <Icon icon={icon} tone={tone} />}
      <RowText title={title} titleTone={tone} subtitle={subtitle} />
      <View style={menuRowStyles.control}>
        <SwitchTrack isOn={isOn} isDisabled={isDisabled} isPending={isPending} />
      </View>
    </RowContainer>
  );
}
