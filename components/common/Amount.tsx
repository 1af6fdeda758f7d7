import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import {
  AMOUNT_FRACTION_SCALE,
  AMOUNT_LETTER_SPACING_EM,
  amountFontSizes,
  fontFamilies,
} from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { getToneColor, type Tone } from '@/constants/theme';
import { getAmountParts } from '@/domain/money';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTheme } from '@/hooks/common/useTheme';

import { calculateAmountLayout } from './amountLayout';
import { MaskDots } from './MaskDots';

interface AmountProps {
  cents: number;
  /** 64, 48 or 36 points. */
  size?: keyof typeof amountFontSizes;
  tone?: Tone;
  align?: 'left' | 'center';
  /** Adds a plus sign to a positive amount. */
  isSigned?: boolean;
  /** For money that did not move. */
  isStruck?: boolean;
  isHidden?: boolean;
  /** Drawn instead of the formatted `cents`, for an amount that is being typed. */
  parts?: { whole: string; fraction: string };
}

/** A large amount with smaller cents, which shrinks to fit its parent on one line. */
export function Amount({
  cents,
  size = 'medium',
  tone = 'default',
  align = 'left',
  isSigned = false,
  isStruck = false,
  isHidden = false,
  parts,
}: AmountProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormatters();
  const windowDimensions = useWindowDimensions();
  const [parentWidth, setParentWidth] = useState(Infinity);

  const amountParts = parts ?? getAmountParts(cents, language, { showPlusSign: isSigned });
  // A line through two font sizes would have a step, so a struck amount has one size.
  const { whole, fraction } = isStruck
    ? { whole: amountParts.whole + amountParts.fraction, fraction: '' }
    : amountParts;
  const { preferredWidth, height, fontSize } = calculateAmountLayout({
    whole,
    fraction,
    baseFontSize: amountFontSizes[size],
    fontScale: windowDimensions.fontScale,
    maxWidth: Math.min(parentWidth, windowDimensions.width - 2 * spacing.gutter),
  });
  const frameStyle = [styles.frame, align === 'center' && styles.centered, { minHeight: height }];

  if (isHidden) {
    return (
      <View accessible role="img" aria-label={t('common.amountHidden')} style={frameStyle}>
        <MaskDots count={5} size={amountFontSizes[size] / 4} tone={tone} />
      </View>
    );
  }

  // The frame's width is `preferredWidth`, so a smaller `layoutWidth` is the parent's maximum.
  function updateParentWidth(layoutWidth: number): void {
    if (layoutWidth > 0) setParentWidth(layoutWidth < preferredWidth - 1 ? layoutWidth : Infinity);
  }

  return (
    <View
      key="visible"
      onLayout={(event) => updateParentWidth(event.nativeEvent.layout.width)}
      style={[frameStyle, { width: preferredWidth }]}
    >
      <Text
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.text,
          isStruck && styles.struck,
          {
            color: getToneColor(colors, tone),
            fontSize,
            letterSpacing: fontSize * AMOUNT_LETTER_SPACING_EM,
            textAlign: align,
          },
        ]}
      >
        {whole}
        <Text
          style={{
            color: getToneColor(colors, tone === 'default' ? 'muted' : tone),
            fontSize: fontSize * AMOUNT_FRACTION_SCALE,
            letterSpacing: fontSize * AMOUNT_FRACTION_SCALE * AMOUNT_LETTER_SPACING_EM,
          }}
        >
          {fraction}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, justifyContent: 'center', maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  centered: { alignSelf: 'center' },
  text: { fontFamily: fontFamilies.semibold, includeFontPadding: false },
});
