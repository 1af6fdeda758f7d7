import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addCalendarDays } from '@/domain/calendar';
import { getToday } from '@/tests/fixtures/employers';
import {
  recordShift,
  runPayday,
  sendDeposit,
  submitMemberNetPay,
  takeAdvance,
} from '@/tests/fixtures/pay';
import * as model from './payModel';
import {
  createAmountArbitrary,
  pickRecent,
  resolveAmount,
  sendKeyedRequest,
  sendRequest,
} from './requests';

const shiftParameters = {
  ageDays: fc.constantFrom(0, 0, 0, 1, 4, 9),
  grossCents: fc.integer({ min: 0, max: 60_000 }),
  status: fc.constantFrom('approved', 'approved', 'approved', 'recorded'),
};

async function sendShift(step, externalId, { ageDays, grossCents, status }) {
  const { member, payroll } = step;
  const today = getToday(step.server);
  const row = { externalId, date: addCalendarDays(today, -ageDays), grossCents, status };

  const { outcome } = await sendRequest(step, (server) => recordShift(server, member, row));

  expect(outcome).toBe(model.applyShiftWithAutoPay(payroll, member, row, today));
}

function getOpenPeriod({ server, payroll }) {
  const startDate = model.getPeriodStart(payroll.openPeriodIndex);
  return { startDate, hasStarted: startDate <= getToday(server) };
}

export const payOperations = {
  recordShift: {
    weight: 8,
    parameters: shiftParameters,
    run: (step, parameters) => sendShift(step, randomUUID(), parameters),
  },

  correctShift: {
    weight: 5,
    parameters: { ...shiftParameters, index: fc.nat() },
    run(step, parameters) {
      const externalId = pickRecent([...step.member.shiftByExternalId.keys()], parameters.index);
      return sendShift(step, externalId ?? randomUUID(), parameters);
    },
  },

  takeAdvance: {
    weight: 7,
    parameters: { amount: createAmountArbitrary(5_000) },
    async run(step, { amount }) {
      const { member, payroll } = step;
      const periodIndex = model.getPeriodIndex(payroll, getToday(step.server));
      const payPeriodStart = model.getPeriodStart(periodIndex);
      const amountCents = resolveAmount(amount, model.getAvailableCents(member, periodIndex));

      const { outcome } = await sendKeyedRequest(step, (server, idempotencyKey) =>
        takeAdvance(server, member, amountCents, { idempotencyKey, payPeriodStart }),
      );

      expect(outcome).toBe(model.applyAdvance(member, periodIndex, amountCents));
    },
  },

  sendDeposit: {
    weight: 5,
    // A large bonus lets a member reach the e-Transfer limits.
    parameters: {
      amountCents: fc.oneof(fc.integer({ min: 1, max: 30_000 }), fc.constant(1_200_000)),
    },
    async run(step, { amountCents }) {
      const { outcome } = await sendKeyedRequest(step, (server, externalId) =>
        sendDeposit(server, step.member, { externalId, kind: 'bonus', amountCents }),
      );

      expect(outcome).toBe('ok');
      step.member.receivedCents += amountCents;
    },
  },

  submitNetPay: {
    weight: 2,
    parameters: { netPayCents: fc.integer({ min: 0, max: 20_000 }) },
    async run(step, { netPayCents }) {
      const { member, payroll } = step;
      const { startDate, hasStarted } = getOpenPeriod(step);

      const { outcome } = await sendRequest(step, (server) =>
        submitMemberNetPay(server, member, netPayCents, startDate),
      );

      expect(outcome).toBe(hasStarted ? 'ok' : 'pay_period_not_started');
      if (hasStarted) model.getPeriod(member, payroll.openPeriodIndex).netPayCents = netPayCents;
    },
  },

  settleEarly: {
    weight: 2,
    async run(step) {
      const { startDate, hasStarted } = getOpenPeriod(step);

      const { outcome } = await sendKeyedRequest(step, (server) =>
        runPayday(server, step.employer, startDate),
      );

      expect(outcome).toBe(hasStarted ? 'ok' : 'pay_period_not_started');
      if (hasStarted) model.settleOpenPeriod(step.payroll);
    },
  },
};
