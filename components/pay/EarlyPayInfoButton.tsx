import { router } from 'expo-router';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import Info from 'lucide-react-native/icons/info';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Sheet } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { ExplanationRow } from './ExplanationRow';

/** Opens a sheet that explains early pay with the member's own percentage and payday. */
export function EarlyPayInfoButton({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function openPersonalLimit(): void {
    closeSheet();
    router.navigate('/settings/personal-limit');
  }

  return (
    <>
      <IconButton icon={Info} label={t('pay.explanation.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('pay.explanation.title')}
        footer={
          <View style={styles.buttons}>
            <Button label={t('pay.explanation.dismiss')} onPress={closeSheet} />
            {summary.member.preferences.personalLimitCents === null && (
              <Button
                label={t('pay.explanation.setLimit')}
                variant="text"
                onPress={openPersonalLimit}
              />
            )}
          </View>
        }
      >
        <View style={styles.rows}>
          <ExplanationRow
            icon={Sunrise}
            title={t('pay.explanation.earnedTitle')}
            message={t('pay.explanation.earnedMessage', {
              percentage: summary.employer.earlyAccessPct,
            })}
          />
          <ExplanationRow
            icon={Zap}
            title={t('pay.explanation.freeTitle')}
            message={t('pay.explanation.freeMessage')}
          />
          <ExplanationRow
            icon={CalendarMinus}
            title={t('pay.explanation.paydayTitle')}
            message={t('pay.explanation.paydayMessage', {
              payday: formatDate(summary.currentPeriod.payday),
            })}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, paddingVertical: spacing.sm },
  buttons: { gap: spacing.xs },
});
