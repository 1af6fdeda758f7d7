import type { Area } from '../definitions';
import { createAdvance } from './createAdvance';
import { getPayrollReport } from './getPayrollReport';
import { recordShifts } from './recordShifts';
import { sendDeposits } from './sendDeposits';
import { settleDuePayPeriods } from './settleDuePayPeriods';
import { settlePayPeriod } from './settlePayPeriod';
import { submitNetPay } from './submitNetPay';

export const payArea = {
  callables: {
    createAdvance,
    getPayrollReport,
    recordShifts,
    sendDeposits,
    settlePayPeriod,
    submitNetPay,
  },
  scheduledJobs: {
    // Hourly, because payday starts at a different time in each employer's time zone.
    settleDuePayPeriods: { schedule: '0 * * * *', run: settleDuePayPeriods },
  },
} satisfies Area;
