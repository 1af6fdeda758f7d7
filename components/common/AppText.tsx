import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  getMaxFontScale,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@/constants/fonts';
import { getToneColor, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

/** Avoids a single word on the last line, on Android and on iOS. */
const balancedLineProps = {
  textBreakStrategy: 'balanced',
  lineBreakStrategyIOS: 'standard',
} as const;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Replaces the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = textVariants[variant];

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: getToneColor(colors, tone), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...(align === 'center' && balancedLineProps)}
      {...textProps}
    />
  );
}
