import { advances } from '@/domain/pay/advance';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import {
  createTestWorker,
  endAgreement,
  findPayPeriod,
  listNotificationEvents,
  offboardWorker,
  recordShift,
  setPreferences,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { updateEmployerSettings } from '../employers/updateEmployerSettings';

const CONSENT_TIME = new Date('2027-01-02T15:00:00Z');

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server, { autoPayEnabled: true, earlyAccessPct: 50 });
});

describe('without consent to auto-pay', () => {
  test('advances nothing', async () => {
    await recordShift(server, member);

    expect(await getBalanceCents(server, member)).toBe(0);
  });

  test('notifies the member of the available amount', async () => {
    await recordShift(server, member, { grossCents: 16_000 });

    expect(await listNotificationEvents(server, member, 'pay_available')).toEqual([
      { kind: 'pay_available', amountCents: 8_000 },
    ]);
  });
});

describe('with consent to auto-pay', () => {
  beforeEach(() => setPreferences(server, member, { autoPayConsentedAt: CONSENT_TIME }));

  test('advances everything available, with the time of the opt-in as consent', async () => {
    await recordShift(server, member, { grossCents: 16_001 });

    expect(await listMemberDocuments(server, advances, member)).toMatchObject([
      { amountCents: 8_000, source: 'auto_pay', consentedAt: CONSENT_TIME },
    ]);
  });

  test('adds both the wages and the advance to the period', async () => {
    await recordShift(server, member, { grossCents: 16_000 });
    await recordShift(server, member, { grossCents: 10_000 });

    expect(await findPayPeriod(server, member)).toMatchObject({
      approvedGrossCents: 26_000,
      advancedCents: 13_000,
    });
  });

  test('notifies the member of the deposit', async () => {
    await recordShift(server, member, { grossCents: 16_000 });

    expect(await listNotificationEvents(server, member, 'deposit')).toMatchObject([
      { depositKind: 'auto_pay', amountCents: 8_000, senderName: 'Harbour & Pine' },
    ]);
  });

  test('waits until $5 is available', async () => {
    await recordShift(server, member, { grossCents: 999 });
    await recordShift(server, member, { grossCents: 1 });

    expect(await listMemberDocuments(server, advances, member)).toMatchObject([
      { amountCents: 500 },
    ]);
  });

  test('stops at the personal limit', async () => {
    await setPreferences(server, member, { personalLimitCents: 12_000 });

    await recordShift(server, member, { grossCents: 20_000 });
    await recordShift(server, member, { grossCents: 20_000 });

    expect(await getBalanceCents(server, member)).toBe(12_000);
  });

  test('advances nothing for an unapproved shift', async () => {
    await recordShift(server, member, { status: 'recorded' });

    expect(await getBalanceCents(server, member)).toBe(0);
  });

  test.each([
    [
      'the employer disables it',
      () => updateEmployerSettings(server, member.employer.admin, { autoPayEnabled: false }),
    ],
    ['the agreement ends', () => endAgreement(server, member.employer)],
    ['offboarding', () => offboardWorker(server, member)],
    ['the period of the shift ends', () => server.clock.setTime('2027-01-11T17:00:00Z')],
  ])('advances nothing after %s', async (_name, changeState) => {
    await changeState();

    await recordShift(server, member, { date: '2027-01-08' });

    expect(await getBalanceCents(server, member)).toBe(0);
  });
});
