import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, RowGroup } from '@/components/common';
import { setRangeBound, type DateRange } from '@/domain/transactions/dateRange';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useGateways } from '@/hooks/common/useGateways';
import { useTheme } from '@/hooks/common/useTheme';

const BOUNDS = ['startDate', 'endDate'] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { today, language, formatDate } = useFormatters();
  const { Calendar } = useGateways().datePicker;
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  return (
    <>
      <RowGroup>
        {BOUNDS.map((bound) => {
          const label = t(`transactions.filters.${bound}`);
          const value = formatDate(range[bound], 'monthDayYear');
          return (
            <DetailRow
              key={bound}
              label={label}
              value={value}
              valueIcon={CalendarDays}
              isEmphasized={bound === editedBound}
              aria-label={`${label}, ${value}`}
              onPress={() => setEditedBound(bound === editedBound ? null : bound)}
            />
          );
        })}
      </RowGroup>
      {editedBound && (
        <Calendar
          key={editedBound}
          date={range[editedBound]}
          maxDate={today}
          language={language}
          theme={theme}
          onSelect={(date) => onChange(setRangeBound(range, editedBound, date))}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
