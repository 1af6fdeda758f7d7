import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';

import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

interface ScreenHeaderProps {
  title?: string;
  /** Drawn instead of `title`. */
  center?: ReactNode;
  right?: ReactNode;
  leftButton?: 'back' | 'close' | 'none';
  /** Replaces the left button's default of `navigateBack`. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  center,
  right,
  leftButton = 'back',
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leftButton === 'back' && (
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
        )}
        {leftButton === 'close' && (
          <IconButton icon={X} label={t('common.close')} onPress={onBack} />
        )}
      </View>
      <View style={styles.center}>
        {center}
        {!center && title ? (
          <AppText
            role="heading"
            variant={isNarrow ? 'button' : 'section'}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.heading}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  side: { flexDirection: 'row', gap: spacing.sm, minWidth: sizes.touchTarget },
  center: { alignItems: 'center', flex: 1 },
});
