import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateLimitCents, MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { ExplanationRow } from './ExplanationRow';

const EXAMPLE_WAGES_CENTS = 16_000;

export function AutoPayExplanation({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const { earlyAccessPct } = summary.employer;
  const { personalLimitCents } = summary.member.preferences;
  const earlyCents = calculateLimitCents(EXAMPLE_WAGES_CENTS, earlyAccessPct);

  return (
    <>
      <ExplanationRow
        icon={Zap}
        title={t('paySettings.autoPay.depositTitle', { percentage: earlyAccessPct })}
        message={t('paySettings.autoPay.depositMessage', {
          minimum: formatShortMoney(MIN_ADVANCE_CENTS),
        })}
      />
      <ExplanationRow
        icon={CalendarMinus}
        title={t('paySettings.autoPay.paydayTitle')}
        message={t('paySettings.autoPay.paydayMessage', {
          wages: formatShortMoney(EXAMPLE_WAGES_CENTS),
          early: formatShortMoney(earlyCents),
          remainder: formatShortMoney(EXAMPLE_WAGES_CENTS - earlyCents),
        })}
      />
      <ExplanationRow
        icon={Gauge}
        title={t('paySettings.autoPay.controlTitle')}
        message={
          personalLimitCents === null
            ? t('paySettings.autoPay.controlMessage')
            : t('paySettings.autoPay.controlWithLimitMessage', {
                limit: formatShortMoney(personalLimitCents),
              })
        }
      />
    </>
  );
}
