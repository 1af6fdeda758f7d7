import { randomUUID } from 'node:crypto';
import { createInactiveCard } from '@/tests/fixtures/cards';
import { disputePurchase } from '@/tests/fixtures/disputes';
import { getToday } from '@/tests/fixtures/employers';
import { generateEmail } from '@/tests/fixtures/members';
import { buildOfferRow } from '@/tests/fixtures/offers';
import { preparePurchase } from '@/tests/fixtures/purchases';

const anyAdmin = { otherEmployerAdmin: 'ok', employerAdmin: 'ok' };
const adminOfOwner = { otherEmployerAdmin: 'member_not_found', employerAdmin: 'ok' };
const support = { support: 'ok' };
const operator = { operator: 'ok' };

const page = { pageSize: 10, cursor: { timeMs: 1_800_000_000_000, id: 'last-item' } };

function buildPeriodRequest({ employer }) {
  return { payPeriodStart: employer.openPeriodStart };
}

function buildWorkerRow({ contact }, fields) {
  return { externalId: randomUUID(), contact, ...fields };
}

async function createDispute({ server, owner }) {
  const purchase = preparePurchase(server, await createInactiveCard(server, owner));
  await purchase.capture(2_000);
  return disputePurchase(server, owner, purchase);
}

export const staffCallables = {
  getEmployer: { outcomes: anyAdmin, prepareRequest: () => ({}) },
  getPayrollReport: { outcomes: anyAdmin, prepareRequest: buildPeriodRequest },
  settlePayPeriod: { outcomes: anyAdmin, prepareRequest: buildPeriodRequest },
  updateEmployerSettings: {
    outcomes: anyAdmin,
    prepareRequest: () => ({ earlyAccessPct: 25, autoPayEnabled: true, requiresNetPay: true }),
  },
  inviteWorkers: {
    outcomes: anyAdmin,
    prepareRequest: () => ({
      workers: [{ contact: generateEmail(), displayName: 'Jordan Lee', language: 'fr' }],
    }),
  },
  recordShifts: {
    outcomes: adminOfOwner,
    prepareRequest: ({ server, owner }) => ({
      shifts: [
        buildWorkerRow(owner, {
          date: getToday(server),
          hours: 8,
          grossCents: 900,
          status: 'approved',
        }),
      ],
      allowCorrections: true,
      allowDateChanges: true,
    }),
  },
  sendDeposits: {
    outcomes: adminOfOwner,
    prepareRequest: ({ owner }) => ({
      deposits: [buildWorkerRow(owner, { kind: 'tip', amountCents: 3_500 })],
    }),
  },
  submitNetPay: {
    outcomes: adminOfOwner,
    prepareRequest: ({ employer, owner }) => ({
      payPeriodStart: employer.openPeriodStart,
      payments: [{ contact: owner.contact, netPayCents: 15_000 }],
    }),
  },
  offboardMember: {
    outcomes: adminOfOwner,
    prepareRequest: ({ owner }) => ({ contact: owner.contact }),
  },

  listSupportThreads: { outcomes: support, prepareRequest: () => ({ ...page, filter: 'all' }) },
  getSupportThread: {
    outcomes: support,
    prepareRequest: ({ owner }) => ({ ...page, memberId: owner.id }),
  },
  replyToMember: {
    outcomes: support,
    prepareRequest: ({ owner }) => ({
      idempotencyKey: randomUUID(),
      memberId: owner.id,
      body: 'Hi',
    }),
  },
  reissueCard: {
    outcomes: support,
    async prepareRequest({ server, owner }) {
      await createInactiveCard(server, owner);
      return { memberId: owner.id };
    },
  },
  listOpenDisputes: {
    outcomes: support,
    prepareRequest: async (scenario) => ({ cursor: (await createDispute(scenario)).disputeId }),
  },
  resolveDispute: {
    outcomes: support,
    async prepareRequest(scenario) {
      const { disputeId } = await createDispute(scenario);
      return { disputeId, outcome: 'approved', amountCents: 1_000 };
    },
  },

  reconcileLedger: { outcomes: operator, prepareRequest: () => ({}) },
  saveOffers: {
    outcomes: operator,
    prepareRequest: () => ({ offers: [buildOfferRow({ active: true })] }),
  },
  revokeRole: { outcomes: operator, prepareRequest: () => ({ email: generateEmail() }) },
  grantRole: {
    outcomes: operator,
    prepareRequest: ({ employer }) => ({
      email: generateEmail(),
      role: 'employerAdmin',
      employerId: employer.id,
    }),
  },
  setAgreementStatus: {
    outcomes: operator,
    prepareRequest: ({ employer }) => ({ employerId: employer.id, agreementActive: false }),
  },
  createEmployer: {
    outcomes: operator,
    prepareRequest: ({ employer }) => ({
      name: 'Harbour & Pine',
      timeZone: 'America/Toronto',
      payFrequency: 'weekly',
      openPeriodStart: employer.openPeriodStart,
      paydayOffsetDays: 5,
      earlyAccessPct: 50,
    }),
  },
  importAtms: {
    outcomes: operator,
    prepareRequest() {
      const address = { address: '1 rue Principale', city: 'Montréal', province: 'QC' };
      const position = { lat: 45.5, lng: -73.6 };
      return {
        atms: [{ externalId: randomUUID(), name: 'Marché', ...address, ...position, active: true }],
      };
    },
  },
};
