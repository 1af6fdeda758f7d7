import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales } from '@/constants/fonts';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  title: string;
  onPrevious: () => void;
  onNext: () => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PeriodStepper({
  title,
  onPrevious,
  onNext,
  hasPrevious = true,
  hasNext = true,
  style,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousPeriod')}
        onPress={onPrevious}
        isDisabled={!hasPrevious}
        variant="plain"
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="detail"
        weight="medium"
        align="center"
        maxFontSizeMultiplier={maxFontScales.heading}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextPeriod')}
        onPress={onNext}
        isDisabled={!hasNext}
        variant="plain"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1 },
});
