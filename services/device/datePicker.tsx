import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Theme } from '@/constants/theme';
import { getLocalDate, toLocalMidnight, type CalendarDate } from '@/domain/calendar';
import { localeByLanguage, type Language } from '@/domain/language';

export interface CalendarProps {
  date: CalendarDate;
  maxDate: CalendarDate;
  language: Language;
  theme: Theme;
  /** Called with the chosen date, or with `date` if the member cancels. */
  onSelect: (date: CalendarDate) => void;
}

export interface DatePicker {
  /** A calendar in place on iOS and a dialog on Android. Unmount it after `onSelect`. */
  Calendar: ComponentType<CalendarProps>;
}

function SystemCalendar(props: CalendarProps): ReactElement {
  const { date, maxDate, language, theme } = props;
  // Android resets its open dialog whenever a callback changes, so these never do.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const selectDate = useCallback(
    (_event: unknown, instant: Date) => latestProps.current.onSelect(getLocalDate(instant)),
    [],
  );
  const keepDate = useCallback(() => latestProps.current.onSelect(latestProps.current.date), []);

  return (
    <DateTimePicker
      accentColor={theme.colors.accentText}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={localeByLanguage[language]}
      maximumDate={toLocalMidnight(maxDate)}
      mode="date"
      onDismiss={keepDate}
      onValueChange={selectDate}
      themeVariant={theme.scheme}
      value={toLocalMidnight(date)}
    />
  );
}

export const systemDatePicker: DatePicker = { Calendar: SystemCalendar };
