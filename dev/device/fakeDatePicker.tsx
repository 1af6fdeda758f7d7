import type { ReactElement } from 'react';
import { TextField } from '@/components/common';
import { calendarDateSchema } from '@/domain/calendar';
import type { CalendarProps, DatePicker } from '@/services/device/datePicker';

function TypedDateField({ maxDate, onSelect, onClose }: CalendarProps): ReactElement {
  function selectValidDate(text: string): void {
    if (!calendarDateSchema.safeParse(text).success || text > maxDate) return;
    onSelect(text);
    onClose();
  }

  return <TextField autoFocus label="YYYY-MM-DD" onChangeText={selectValidDate} />;
}

/** Stands in for the system calendar with a field that selects a date once it is fully typed. */
export const fakeDatePicker: DatePicker = { Calendar: TypedDateField };
