import { useTranslation } from 'react-i18next';
import { localeByLanguage } from '@/domain/language';
import { useFormatters } from '@/hooks/common/useFormatters';

/** Returns a function that formats hours as "7.5 h" in English and "7,5 h" in French. */
export function useHoursFormatter(): (hours: number) => string {
  const { t } = useTranslation();
  const locale = localeByLanguage[useFormatters().language];
  return (hours) =>
    t('earnings.hours', { hours: hours.toLocaleString(locale, { maximumFractionDigits: 2 }) });
}
