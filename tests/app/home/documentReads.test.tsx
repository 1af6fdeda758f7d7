import { screen } from '@testing-library/react-native';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestWorker, recordShift, runPayday, sendDeposit } from '@/tests/fixtures/pay';
import { getPastDate } from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { recordDocumentReads } from './recordDocumentReads';

/** Creates a worker with a shift and a tip in each week, who is paid 14 days after a week ends. */
async function createWeeklyWorker({ paidWeekCount, unpaidWeekCount }) {
  const weekCount = paidWeekCount + unpaidWeekCount;
  const getWeekStart = (weekIndex) => getPastDate((weekCount - 1 - weekIndex) * 7);
  const member = await createTestWorker(sharedServer, {
    payFrequency: 'weekly',
    paydayOffsetDays: 14,
    openPeriodStart: getWeekStart(0),
  });

  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    const date = getWeekStart(weekIndex);
    await recordShift(sharedServer, member, { date });
    await sendDeposit(sharedServer, member);
    if (weekIndex < paidWeekCount) await runPayday(sharedServer, member.employer, date);
  }
  return member;
}

test.each([
  { paidWeekCount: 0, unpaidWeekCount: 1, expected: 6 },
  { paidWeekCount: 1, unpaidWeekCount: 3, expected: 12 },
  { paidWeekCount: 4, unpaidWeekCount: 5, expected: 12 },
])(
  'a launch with $paidWeekCount paid and $unpaidWeekCount unpaid weeks costs $expected document reads',
  async ({ expected, ...weekCounts }) => {
    const member = await createWeeklyWorker(weekCounts);

    await renderApp({ member });
    const countDocumentReads = recordDocumentReads();
    await screen.findByText('Latest');
    await screen.findByLabelText('Notifications, some unread');

    expect(countDocumentReads()).toBe(expected);
  },
);
