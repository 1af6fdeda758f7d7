import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Theme } from '@/constants/theme';
import { getLocalDate, toLocalMidnight, type CalendarDate } from '@/domain/calendar';
import { localeByLanguage, type Language } from '@/domain/language';

const IS_INLINE = Platform.OS === 'ios';

export interface CalendarProps {
  date: CalendarDate;
  maxDate: CalendarDate;
  language: Language;
  theme: Theme;
  onSelect: (date: CalendarDate) => void;
  /** Called when the dialog has closed. It must unmount the calendar. */
  onClose: () => void;
}

export interface DatePicker {
  /** A calendar in place on iOS and a dialog on Android. */
  Calendar: ComponentType<CalendarProps>;
}

function SystemCalendar(props: CalendarProps): ReactElement {
  const { date, maxDate, language, theme } = props;
  // Android resets its open dialog whenever a callback changes, so these never do.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const selectDate = useCallback((_event: unknown, instant: Date) => {
    latestProps.current.onSelect(getLocalDate(instant));
    if (!IS_INLINE) latestProps.current.onClose();
  }, []);
  const closeCalendar = useCallback(() => latestProps.current.onClose(), []);

  return (
    <DateTimePicker
      accentColor={theme.colors.accentText}
      display={IS_INLINE ? 'inline' : 'default'}
      locale={localeByLanguage[language]}
      maximumDate={toLocalMidnight(maxDate)}
      mode="date"
      onDismiss={closeCalendar}
      onValueChange={selectDate}
      themeVariant={theme.scheme}
      value={toLocalMidnight(date)}
    />
  );
}

export const systemDatePicker: DatePicker = { Calendar: SystemCalendar };
