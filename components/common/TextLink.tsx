import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** A labelled callback that a component draws as a link or a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends Action {
  variant?: 'label' | 'button';
  tone?: Tone;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  variant = 'label',
  tone = 'accent',
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: TextLinkProps): ReactElement {
  return (
    <PressableScale
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <AppText
        variant={variant}
        tone={isDisabled ? 'disabled' : tone}
        weight={variant === 'label' ? 'medium' : 'semibold'}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
