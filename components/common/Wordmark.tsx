import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { useTheme } from '@/hooks/common/useTheme';

import { Logo } from './Logo';

interface WordmarkProps {
  /** The font size of the name; the logo scales with it. */
  size?: number;
  /** Draws both the logo and the name in one colour. */
  color?: string;
}

export function Wordmark({ size = 21, color }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[styles.row, { gap: size * 0.4 }]}
    >
      <Logo size={size * 1.25} color={color} />
      <Text
        allowFontScaling={false}
        style={[
          styles.name,
          { color: color ?? colors.text, fontSize: size, letterSpacing: size * -0.035 },
        ]}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  name: { fontFamily: fontFamilies.bold, textTransform: 'lowercase' },
});
