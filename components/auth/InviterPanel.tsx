import BuildingComplex from 'lucide-react-native/icons/building-complex';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle, Panel } from '@/components/common';
import { spacing } from '@/constants/layout';

export function InviterPanel({ employerName }: { employerName: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel accessible style={styles.panel}>
      <IconCircle icon={BuildingComplex} />
      <View style={styles.text}>
        <AppText variant="caption" tone="muted">
          {t('signUp.invitedBy')}
        </AppText>
        <AppText variant="rowTitle">{employerName}</AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  text: { flex: 1 },
});
