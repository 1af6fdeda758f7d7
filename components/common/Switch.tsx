import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/services/device/haptics';

import { menuRowStyles } from './menuRowStyles';
import { RowContainer } from './RowContainer';
import { Spinner } from './Spinner';
import { SwitchTrack } from './SwitchTrack';

export interface SwitchProps {
  /** Spoken by screen readers; not drawn. */
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** Drawn before the switch, inside its touch target. */
  children?: ReactNode;
}

export function Switch({
  label,
  hint,
  isOn,
  onChange,
  isDisabled = false,
  isPending = false,
  children,
}: SwitchProps): ReactElement {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <RowContainer
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      accessibilityHint={hint}
      isDisabled={isDisabled || isPending}
      onPress={toggleValue}
      style={menuRowStyles.row}
    >
      {children}
      {isPending && <Spinner />}
      <View style={menuRowStyles.control}>
        <SwitchTrack isOn={isOn} isDisabled={isDisabled} />
      </View>
    </RowContainer>
  );
}
