import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/common';
import { spacing } from '@/constants/layout';

export function ZeroLiabilityNote(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <Icon icon={ShieldCheck} tone="accent" />
      <AppText variant="caption" tone="muted" style={styles.text}>
        {t('card.zeroLiability')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.panel,
    paddingTop: spacing.xs,
  },
  text: { flex: 1 },
});
