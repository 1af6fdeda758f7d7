import type { ReactElement } from 'react';
import { TextField } from '@/components/common';
import { calendarDateSchema } from '@/domain/calendar';
import type { CalendarProps, DatePicker } from '@/services/device/datePicker';

function TypedDateField({ maxDate, onSelect }: CalendarProps): ReactElement {
  function selectValidDate(text: string): void {
    if (calendarDateSchema.safeParse(text).success && text <= maxDate) onSelect(text);
  }

  return <TextField autoFocus label="YYYY-MM-DD" onChangeText={selectValidDate} />;
}

/** Stands in for the system calendar with a field that selects a date once it is fully typed. */
export const fakeDatePicker: DatePicker = { Calendar: TypedDateField };
