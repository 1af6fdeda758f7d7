import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, getCircleStyle, RowGroup, Sheet } from '@/components/common';
import { maxFontScales } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';

const STEP_NAMES = ['open', 'add', 'scan'] as const;

interface ManualWalletSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The steps for adding the card from the phone's own wallet app. */
export function ManualWalletSheet({ isOpen, onClose }: ManualWalletSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('card.mobileWallet.manualTitle')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText variant="detail" tone="muted" align="center">
        {t('card.mobileWallet.manualMessage')}
      </AppText>
      <RowGroup style={styles.steps}>
        {STEP_NAMES.map((stepName, index) => (
          <View key={stepName} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText
                maxFontSizeMultiplier={maxFontScales.heading}
                variant="label"
                weight="semibold"
                tone="accent"
              >
                {index + 1}
              </AppText>
            </View>
            <AppText variant="detail" style={styles.stepText}>
              {t(`card.mobileWallet.manualSteps.${stepName}`)}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { marginVertical: spacing.xs },
  step: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  stepNumber: { ...getCircleStyle(30), backgroundColor: colors.accentTint },
  stepText: { flex: 1 },
}));
