export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}} at {{time}}',
  rangeAndYear: '{{range}}, {{year}}',
};
