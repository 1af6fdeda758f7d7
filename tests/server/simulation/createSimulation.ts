import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestOffer } from '@/tests/fixtures/offers';
import { setPreferences } from '@/tests/fixtures/pay';
import { createCardholder } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { createProviderModel } from './eTransferModel';
import { getPeriodStart, PAYDAY_OFFSET_DAYS } from './payModel';

/** Returns a cardholder with the state that the models keep for them. */
async function createSimulatedMember(server, employer, preferences) {
  const member = await createCardholder(server, { employer, balanceCents: 0 });
  await setPreferences(server, member, preferences);
  return {
    ...member,
    preferences,
    /** Deposits, advances, wages, member transfers and refunds of no purchase, signed. */
    receivedCents: 0,
    shiftByExternalId: new Map(),
    periods: [],
    isCardLocked: false,
    purchases: [],
    eTransfers: [],
  };
}

/** Creates two colleagues with empty wallets. The second has auto-pay and a personal limit. */
export async function createSimulation() {
  const provider = createProviderModel();
  const server = createTestServer({ eTransfer: provider });
  const employer = await createTestEmployer(server, {
    payFrequency: 'weekly',
    openPeriodStart: getPeriodStart(0),
    paydayOffsetDays: PAYDAY_OFFSET_DAYS,
    earlyAccessPct: 50,
    autoPayEnabled: true,
  });
  const members = [
    await createSimulatedMember(server, employer, { autoPayConsentedAt: null }),
    await createSimulatedMember(server, employer, {
      autoPayConsentedAt: server.clock.getCurrentTime(),
      personalLimitCents: 15_000,
    }),
  ];
  const offer = await createTestOffer(server, { ratePct: 2.3, settlementWindowDays: 3 });

  return {
    server,
    provider,
    employer,
    members,
    payroll: { openPeriodIndex: 0, members },
    merchants: {
      partner: { ...offer.merchant, holdDays: 7, cashbackBasisPoints: 230, cashbackDays: 3 },
      hotel: { id: 'hotel', name: 'Hôtel du Port', mcc: '7011', holdDays: 31 },
    },
    /** Functions that send a request again with its original key. */
    committedRequests: [],
  };
}
