import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, maxFontScales, textVariants } from '@/constants/fonts';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame; its parent draws the background and the focus state. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.selection}
      style={[styles.input, !inputProps.value && styles.empty, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: textVariants.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  empty: { fontFamily: fontFamilies.regular },
}));
