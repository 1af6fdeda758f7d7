import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { InlineMessage } from './InlineMessage';

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  /** A translated sentence, shown instead of `hint` and announced. */
  error?: string | null;
  hint?: string;
  /** A unit before the text. */
  prefix?: string;
  /** A unit at the end of the text's line. */
  suffix?: string;
  /** A `TextLink` or a plain `IconButton`, at the end of the field. */
  trailing?: ReactNode;
  /** Moves `trailing` under the text in large text, for a link that would leave it too little width. */
  isTrailingWide?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

function Unit({ text }: { text: string }): ReactElement {
  return (
    <AppText aria-hidden variant="rowTitle" tone="muted">
      {text}
    </AppText>
  );
}

/** A labelled input; with `multiline` and `maxLength` it also shows a length counter. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  trailing,
  isTrailingWide = false,
  containerStyle,
  ref,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isStacked = hasLargeText && isTrailingWide;
  const { multiline, maxLength, value = '' } = inputProps;
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <View style={[styles.container, containerStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.frame,
          isStacked && styles.stackedFrame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={[styles.content, isStacked && styles.fullWidth]}>
          <AppText aria-hidden variant="caption" tone="muted">
            {label}
          </AppText>
          <View style={styles.inputRow}>
            {prefix ? <Unit text={prefix} /> : null}
            <BareTextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? hint}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[styles.input, multiline && styles.multilineInput, style]}
              {...inputProps}
            />
            {suffix ? <Unit text={suffix} /> : null}
          </View>
          {multiline && maxLength !== undefined && (
            <AppText
              variant="caption"
              tone="muted"
              align="right"
              aria-label={t('common.characterCount', { length: value.length, maxLength })}
            >
              {value.length}/{maxLength}
            </AppText>
          )}
        </View>
        {trailing}
      </Pressable>
      <InlineMessage message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 60,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  stackedFrame: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  fullWidth: { flexBasis: '100%', paddingBottom: 0 },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.negative },
  content: { flex: 1, paddingBottom: spacing.sm, paddingTop: 10 },
  inputRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
  input: { flex: 1, minHeight: 24 },
  multilineInput: {
    marginTop: spacing.xs,
    maxHeight: 200,
    minHeight: 96,
    textAlignVertical: 'top',
  },
  hint: { paddingHorizontal: spacing.xs },
}));
