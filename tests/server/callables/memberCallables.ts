import { randomUUID } from 'node:crypto';
import { requestPasswordReset } from '@/functions/src/auth/requestPasswordReset';
import { createActiveCard, createInactiveCard } from '@/tests/fixtures/cards';
import { getToday } from '@/tests/fixtures/employers';
import {
  createTestInvitation,
  publicCaller,
  receiveSignUpCode,
} from '@/tests/fixtures/invitations';
import { createTestMember, generateEmail } from '@/tests/fixtures/members';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { recordShift } from '@/tests/fixtures/pay';
import { preparePurchase } from '@/tests/fixtures/purchases';
import { buildETransferRequest, submitETransfer } from '@/tests/fixtures/transfers';
import { creditWallet } from '@/tests/fixtures/wallets';

const anyMember = { colleague: 'ok', owner: 'ok' };
const anyStaff = { otherEmployerAdmin: 'ok', employerAdmin: 'ok', support: 'ok', operator: 'ok' };
const anyone = { noUser: 'ok', noRole: 'ok', ...anyStaff, ...anyMember };

function addIdempotencyKey(fields) {
  return { idempotencyKey: randomUUID(), ...fields };
}

export const publicCallables = {
  validateInvitation: {
    outcomes: anyone,
    async prepareRequest({ server }) {
      const { invitationCode } = await createTestInvitation(server);
      return { invitationCode };
    },
  },
  requestSignUpCode: {
    outcomes: anyone,
    async prepareRequest({ server }) {
      const { invitationCode, contact } = await createTestInvitation(server);
      return { invitationCode, contact };
    },
  },
  verifySignUpCode: {
    outcomes: anyone,
    async prepareRequest({ server }) {
      const { invitationCode, contact } = await createTestInvitation(server);
      const verificationCode = await receiveSignUpCode(server, { invitationCode, contact });
      return { invitationCode, contact, verificationCode };
    },
  },
  requestPasswordReset: { outcomes: anyone, prepareRequest: () => ({ contact: generateEmail() }) },
  resetPassword: {
    outcomes: anyone,
    async prepareRequest({ server, employer }) {
      const { contact } = await createTestMember(server, { employer });
      await requestPasswordReset(server, publicCaller, { contact });
      const verificationCode = await waitForVerificationCode(server, contact);
      return { contact, verificationCode, password: 'a brand new password' };
    },
  },
};

export const memberCallables = {
  setPassword: { outcomes: anyMember, prepareRequest: () => ({ password: 'a new password' }) },
  updateProfile: { outcomes: anyMember, prepareRequest: () => ({ displayName: 'Maya Côté' }) },
  closeAccount: { outcomes: anyMember, prepareRequest: () => ({}) },
  getStatement: {
    outcomes: anyMember,
    prepareRequest: ({ server }) => ({ month: getToday(server).slice(0, 7) }),
  },
  findMember: { outcomes: anyMember, prepareRequest: ({ owner }) => ({ contact: owner.contact }) },
  cancelUncommittedRequest: { outcomes: anyMember, prepareRequest: () => addIdempotencyKey({}) },
  sendSupportEmail: {
    outcomes: anyMember,
    prepareRequest({ server }) {
      // Starts a new window of the hourly limit.
      server.clock.advanceBy({ hours: 1 });
      return addIdempotencyKey({ subject: 'Card', body: 'Hello', replyToEmail: generateEmail() });
    },
  },
  activateCard: {
    outcomes: { colleague: 'activation_code_invalid', owner: 'ok' },
    async prepareRequest({ server, owner }) {
      const { activationCode } = await createInactiveCard(server, owner);
      return addIdempotencyKey({ activationCode });
    },
  },
  lockCard: {
    outcomes: { colleague: 'card_state_invalid', owner: 'ok' },
    async prepareRequest({ server, owner }) {
      owner.card ??= await createActiveCard(server, owner);
      return addIdempotencyKey({ locked: true });
    },
  },
  reportLost: {
    outcomes: { colleague: 'card_state_invalid', owner: 'ok' },
    async prepareRequest({ server, owner }) {
      await createActiveCard(server, owner);
      return addIdempotencyKey({});
    },
  },
  createAdvance: {
    outcomes: { colleague: 'amount_exceeds_available', owner: 'ok' },
    async prepareRequest({ server, owner, employer }) {
      await recordShift(server, owner);
      return addIdempotencyKey({ amountCents: 4_000, payPeriodStart: employer.openPeriodStart });
    },
  },
  memberTransfer: {
    outcomes: { colleague: 'self_transfer', owner: 'ok' },
    async prepareRequest({ server, owner, colleague }) {
      await creditWallet(server, owner, 2_000);
      const recipient = { recipientMemberId: colleague.id, recipientContact: colleague.contact };
      return addIdempotencyKey({ ...recipient, amountCents: 2_000, note: 'Lunch' });
    },
  },
  eTransfer: {
    outcomes: { colleague: 'insufficient_funds', owner: 'ok' },
    async prepareRequest({ server, owner }) {
      await creditWallet(server, owner, 2_000);
      return buildETransferRequest({ amountCents: 2_000 });
    },
  },
  cancelETransfer: {
    outcomes: { colleague: 'transfer_not_found', owner: 'ok' },
    async prepareRequest({ server, owner }) {
      await creditWallet(server, owner, 2_000);
      const { transferId } = await submitETransfer(server, owner, { amountCents: 2_000 });
      return addIdempotencyKey({ transferId });
    },
  },
  openDispute: {
    outcomes: { colleague: 'transaction_not_found', owner: 'ok' },
    async prepareRequest({ server, owner }) {
      const purchase = preparePurchase(server, await createInactiveCard(server, owner));
      await purchase.capture(2_000);
      return addIdempotencyKey({
        transactionId: purchase.id,
        reason: 'other',
        details: 'Not mine',
      });
    },
  },
};
