import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common';
import { calculateRequiredWagesCents, type AdvanceBlocker } from '@/domain/pay/advanceBlocker';
import { MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { getNextPeriod } from '@/domain/pay/paySchedule';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';

interface AdvanceBlockerNoticeProps {
  blocker: AdvanceBlocker;
  summary: PaySummary;
}

/** Says why nothing can be taken and when that changes. */
export function AdvanceBlockerNotice({
  blocker,
  summary,
}: AdvanceBlockerNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { member, employer, currentPeriod, hasEarlyAccess } = summary;
  const requiredWagesCents = hasEarlyAccess
    ? calculateRequiredWagesCents(currentPeriod, employer.earlyAccessPct)
    : 0;

  return (
    <EmptyState
      title={t(`pay.blockers.${blocker}.title`)}
      message={t(`pay.blockers.${blocker}.message`, {
        employerName: employer.name,
        percentage: employer.earlyAccessPct,
        minimum: formatMoney(MIN_ADVANCE_CENTS),
        personalLimit: formatMoney(member.preferences.personalLimitCents ?? 0),
        carriedIn: formatMoney(currentPeriod.carriedInCents),
        requiredWages: formatMoney(requiredWagesCents),
        nextPeriodStart: formatDate(getNextPeriod(employer, currentPeriod).startDate),
      })}
    />
  );
}
