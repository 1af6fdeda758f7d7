import { LinearGradient } from 'expo-linear-gradient';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, DetailRow, Divider, IconCircle, Panel } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { CashbackAmounts } from '@/domain/rewards/summary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTheme } from '@/hooks/common/useTheme';

export function CashbackPanel({ earnedCents, pendingCents }: CashbackAmounts): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();

  return (
    <Panel style={styles.panel}>
      <LinearGradient
        colors={[colors.glow, colors.surface]}
        start={[0.1, 0]}
        end={[0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.earnedRow}>
        <View accessible style={styles.earned}>
          <AppText variant="label" tone="muted">
            {t('rewards.earned')}
          </AppText>
          <Amount cents={earnedCents} size="small" />
        </View>
        <IconCircle icon={Sparkles} size={56} />
      </View>
      <Divider />
      <DetailRow
        label={t('rewards.pending')}
        value={formatMoney(pendingCents)}
        valueTone={pendingCents > 0 ? 'accent' : 'muted'}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', paddingBottom: spacing.xs },
  earnedRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  earned: { flex: 1 },
});
