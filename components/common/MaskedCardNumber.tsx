import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { MaskDots } from './MaskDots';

interface MaskedCardNumberProps {
  last4: string;
  /** `large` is for the card's face, which does not grow with the text size. */
  size?: 'regular' | 'large';
  tone?: Tone;
}

export function MaskedCardNumber({
  last4,
  size = 'regular',
  tone,
}: MaskedCardNumberProps): ReactElement {
  const { t } = useTranslation();
  const isLarge = size === 'large';

  return (
    <View accessible role="img" aria-label={t('common.cardEndingIn', { last4 })} style={styles.row}>
      <MaskDots size={isLarge ? 7 : 4.5} tone={tone} />
      <AppText
        variant={isLarge ? 'heading' : 'detail'}
        weight={isLarge ? 'semibold' : 'medium'}
        tone={tone}
        allowFontScaling={!isLarge}
        style={isLarge && styles.largeDigits}
      >
        {last4}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  largeDigits: { fontSize: 19, letterSpacing: 1.5, lineHeight: 24 },
});
