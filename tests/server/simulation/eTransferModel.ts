import { sumCents } from '@/domain/money';

const DAILY_LIMIT_CENTS = 300_000;
const MONTHLY_LIMIT_CENTS = 1_000_000;

export class ProviderTimeoutError extends Error {}

/** Sums the transfers that stay debited. Only a status that reached the server refunds one. */
export function sumSentCents(eTransfers) {
  return sumCents(
    eTransfers
      .filter(({ reportedStatus }) => !['failed', 'cancelled'].includes(reportedStatus))
      .map(({ amountCents }) => amountCents),
  );
}

/** Returns the most that `member` can still send on `today`, and the refusal of a higher amount. */
export function getRemainingLimit(member, today) {
  function sumSentCentsIn(datePrefix) {
    return sumSentCents(member.eTransfers.filter(({ date }) => date.startsWith(datePrefix)));
  }
  const dayCents = DAILY_LIMIT_CENTS - sumSentCentsIn(today);
  const monthCents = MONTHLY_LIMIT_CENTS - sumSentCentsIn(today.slice(0, 'YYYY-MM'.length));
  return dayCents < monthCents
    ? { limitCents: dayCents, errorCode: 'daily_limit_exceeded' }
    : { limitCents: monthCents, errorCode: 'monthly_limit_exceeded' };
}

/** Returns an e-Transfer gateway that keeps the `providerStatus` of each transfer and follows `behavior`. */
export function createProviderModel() {
  const provider = {
    transferById: new Map(),
    behavior: 'accept',
    async sendTransfer({ transferId, amountCents }) {
      const transfer = receiveRequest(transferId);
      expect(amountCents).toBe(transfer.amountCents);
      transfer.providerStatus ??= provider.behavior === 'reject' ? 'failed' : 'sent';
      return sendResponse(transfer);
    },
    async cancelTransfer(transferId) {
      const transfer = receiveRequest(transferId);
      // A send request that arrived after its cancellation would pay the recipient.
      expect(transfer.providerStatus).toBeDefined();
      if (transfer.providerStatus === 'sent') transfer.providerStatus = 'cancelled';
      return sendResponse(transfer);
    },
  };

  function receiveRequest(transferId) {
    if (provider.behavior === 'loseRequest') throw new ProviderTimeoutError();
    return provider.transferById.get(transferId);
  }

  function sendResponse(transfer) {
    if (provider.behavior === 'loseResponse') throw new ProviderTimeoutError();
    transfer.reportedStatus = transfer.providerStatus;
    return { status: transfer.providerStatus };
  }

  return provider;
}
