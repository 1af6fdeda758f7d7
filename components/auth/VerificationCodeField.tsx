import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BareTextInput, InlineMessage, TextLink } from '@/components/common';
import { radii, sizes, spacing } from '@/constants/layout';
import { VERIFICATION_CODE_LENGTH } from '@/domain/auth/verificationCode';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { usePasteText } from '@/hooks/common/usePasteText';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { parseCodeInput } from './codeInput';

interface VerificationCodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  error: string | null;
  /** Drawn under the digits, beside the paste link. */
  resendControl: ReactNode;
  onChange: () => void;
  onComplete: () => void;
}

/** One input under a row of digit boxes, so that autofill and screen readers see a single field. */
export function VerificationCodeField<Values extends FieldValues>({
  control,
  name,
  error,
  resendControl,
  onChange,
  onComplete,
}: VerificationCodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const styles = useStyles();
  const {
    field: { ref, value: code, onChange: setCode },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.invalid ? t('auth.code.incomplete') : error;
  const activeIndex = isFocused ? Math.min(code.length, VERIFICATION_CODE_LENGTH - 1) : null;

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    onChange();
    if (nextCode.length === VERIFICATION_CODE_LENGTH) onComplete();
  }
  const pasteCode = usePasteText((text) => changeCode(parseCodeInput('', text)));
  const pasteLink = <TextLink label={t('common.paste')} onPress={pasteCode} style={styles.paste} />;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.row}>
          {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                errorMessage !== null && styles.invalid,
              ]}
            >
              <AppText variant="heading">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <BareTextInput
          ref={ref}
          value={code}
          onChangeText={(text) => changeCode(parseCodeInput(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          aria-label={t('auth.code.label')}
          accessibilityHint={errorMessage ?? undefined}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <InlineMessage message={errorMessage} style={styles.error} />
      {hasLargeText && pasteLink}
      <View style={styles.row}>
        <View style={styles.resend}>{resendControl}</View>
        {!hasLargeText && pasteLink}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    flex: 1,
    height: 62,
    justifyContent: 'center',
  },
  active: { borderColor: colors.accentText },
  invalid: { borderColor: colors.negative },
  // iOS ignores touches below an opacity of 0.01. Tiny text makes a tap put the caret at the end.
  input: { fontSize: 1, opacity: 0.02 },
  error: { marginTop: spacing.xs },
  resend: { alignItems: 'flex-start', flex: 1 },
  paste: { alignItems: 'flex-end' },
}));
