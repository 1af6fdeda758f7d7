import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { Amount, AppText, BareTextInput, calculateAmountLayout, Icon } from '@/components/common';
import { amountFontSizes, fontFamilies } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { getToneColor } from '@/constants/theme';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTheme } from '@/hooks/common/useTheme';
import type { AdvanceAmount } from '@/hooks/pay/useAdvanceAmount';
import { TypedCurrencySymbol } from './TypedCurrencySymbol';

const MAX_TEXT_LENGTH = 12;

/** The formatted amount, over a text input that takes its place while the member types. */
export function AdvanceAmountField({ amount }: { amount: AdvanceAmount }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortMoney } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const { amountCents, error, isIncomplete, typedText } = amount;
  const isEditing = isFocused || typedText !== '';
  const formattedAmount = formatShortMoney(amountCents ?? 0);
  const { fontSize } = calculateAmountLayout({
    // An input has wider letter spacing than `Amount`, which a second symbol allows for.
    whole: `$$${typedText || formattedAmount}`,
    fraction: '',
    baseFontSize: amountFontSizes.large,
    fontScale,
    maxWidth: width - 2 * spacing.gutter,
  });
  const tone = error && !isIncomplete ? 'negative' : 'default';

  function finishEditing(): void {
    setIsFocused(false);
    amount.commitTypedText();
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <View style={styles.label}>
        <AppText variant="label" tone="muted" align="center" style={styles.labelText}>
          {t('pay.amount.question')}
        </AppText>
        <Icon icon={Pencil} size={14} tone={isEditing ? 'accent' : 'muted'} />
      </View>
      <View>
        <View aria-hidden style={isEditing && styles.invisible}>
          <Amount cents={amountCents ?? 0} size="large" tone={tone} align="center" />
        </View>
        <TypedCurrencySymbol typedText={typedText} fontSize={fontSize} tone={tone}>
          <BareTextInput
            ref={inputRef}
            aria-label={t('pay.amount.fieldLabel')}
            accessibilityValue={{ text: typedText || formattedAmount }}
            value={typedText}
            placeholder={isFocused ? formattedAmount : undefined}
            onChangeText={amount.setTypedText}
            onFocus={() => setIsFocused(true)}
            onBlur={finishEditing}
            allowFontScaling={false}
            autoComplete="off"
            enterKeyHint="done"
            inputMode="decimal"
            maxLength={MAX_TEXT_LENGTH}
            style={[
              StyleSheet.absoluteFill,
              styles.input,
              { color: getToneColor(colors, tone), fontSize },
            ]}
          />
        </TypedCurrencySymbol>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, justifyContent: 'center' },
  labelText: { flexShrink: 1 },
  invisible: { opacity: 0 },
  input: { fontFamily: fontFamilies.semibold, textAlign: 'center', width: '100%' },
});
