import { sumCents } from '@/domain/money';
import { getPurchaseEffectCents } from './cardModel';
import { sumSentCents } from './eTransferModel';

/** Derives the wallet from what has happened to `member`, with each event counted once. */
export function getExpectedWallet(member) {
  const netCents =
    member.receivedCents +
    sumCents(member.purchases.map(getPurchaseEffectCents)) -
    sumSentCents(member.eTransfers);
  return { balanceCents: Math.max(0, netCents), shortfallCents: Math.max(0, -netCents) };
}
