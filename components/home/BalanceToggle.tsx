import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, Icon, PressableScale } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/common/useFormatters';
import { playHaptic } from '@/services/device/haptics';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** The wallet balance, which a press hides or shows. */
export function BalanceToggle({ balanceCents }: { balanceCents: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const spokenBalance = isHidden ? t('common.amountHidden') : formatMoney(balanceCents);

  function toggleVisibility(): void {
    playHaptic('selection');
    void usePreferencesStore.setState({ isBalanceHidden: !isHidden });
  }

  return (
    <PressableScale
      aria-label={`${t('home.balance.title')}, ${spokenBalance}`}
      accessibilityHint={t(isHidden ? 'home.balance.showHint' : 'home.balance.hideHint')}
      onPress={toggleVisibility}
      pressedScale={0.99}
    >
      <View style={styles.label}>
        <AppText variant="label" tone="muted">
          {t('home.balance.title')}
        </AppText>
        <Icon icon={isHidden ? EyeOff : Eye} size={16} tone="muted" />
      </View>
      <Amount cents={balanceCents} isHidden={isHidden} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
});
