import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';
import type { RefusalError } from '@/domain/errors';
import { MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { useFormatters } from '@/hooks/common/useFormatters';

/** Returns a function that explains a refusal in the member's language, with the values that it carries. */
export function useErrorMessage(): (refusal: RefusalError) => string {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();

  return ({ errorCode, details: { availableCents, attemptsRemaining, retryAt } }) => {
    const sentences: string[] = [
      t(`errors.byCode.${errorCode}`, {
        available: formatMoney(availableCents ?? 0),
        minimum: formatMoney(MIN_ADVANCE_CENTS),
      }),
    ];
    if (attemptsRemaining)
      sentences.push(t('errors.attemptsRemaining', { count: attemptsRemaining }));
    if (retryAt) {
      const retryMinute = roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' });
      sentences.push(t('errors.retryAt', { time: formatTime(retryMinute) }));
    }
    return sentences.join(' ');
  };
}
