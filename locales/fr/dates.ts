import type { dates as english } from '@/locales/en/dates';
import type { Translation } from '@/locales/translation';

export const dates: Translation<typeof english> = {
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  dayAndTime: '{{day}} à {{time}}',
  rangeAndYear: '{{range}} {{year}}',
};
