import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CopyableDetailRow,
  DetailRow,
  MenuRow,
  RowGroup,
  SectionHeader,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import { useGateways } from '@/hooks/common/useGateways';
import { useSupportPhone } from '@/hooks/support/useSupportPhone';

export function SupportContacts(): ReactElement {
  const { t } = useTranslation();
  const { email } = useGateways().config.support;
  const { phone, callLabel, callSupport } = useSupportPhone();

  return (
    <View style={styles.section}>
      <SectionHeader variant="label" title={t('support.contacts.title')} />
      <RowGroup>
        <CopyableDetailRow label={t('support.contacts.emailLabel')} value={email} />
        <DetailRow
          label={t('support.contacts.phoneLabel')}
          value={phone}
          valueIcon={Phone}
          aria-label={callLabel}
          onPress={callSupport}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon={CircleQuestionMark}
          title={t('support.questions.title')}
          onPress={() => router.navigate('/help/questions')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
