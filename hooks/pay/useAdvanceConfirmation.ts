import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ResponseOf } from '@/domain/api';
import type { Advance } from '@/domain/pay/advance';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useWallet } from '@/hooks/account/useAccount';
import { useReplaceScreen } from '@/hooks/common/useReplaceScreen';
import { useIdempotentCall, type IdempotentCall } from '@/hooks/requests/useIdempotentCall';
import { getAdvanceSource } from '@/services/firebase/pay';

/** The terms that the member reviews. They ignore live data, so the payday shown is the one sent. */
export interface AdvanceQuote {
  amountCents: number;
  /** The part of `amountCents` that repays a card shortfall. */
  repaymentCents: number;
  summary: PaySummary;
}

export interface AdvanceConfirmation {
  quote: AdvanceQuote | null;
  createAdvance: IdempotentCall<'createAdvance'>;
  openQuote: (amountCents: number, summary: PaySummary) => void;
  closeQuote: () => void;
  confirmQuote: () => void;
}

function buildAdvance(
  { amountCents, summary }: AdvanceQuote,
  { advanceId, balanceCents }: ResponseOf<'createAdvance'>,
): Advance {
  const now = new Date();
  return {
    id: advanceId,
    memberId: summary.member.id,
    payPeriodStart: summary.currentPeriod.startDate,
    payday: summary.currentPeriod.payday,
    amountCents,
    status: 'settled_to_wallet',
    source: 'request',
    balanceAfterCents: balanceCents,
    consentedAt: now,
    createdAt: now,
  };
}

/** Takes an advance from its quote to its receipt. */
export function useAdvanceConfirmation(): AdvanceConfirmation {
  const queryClient = useQueryClient();
  const replaceScreen = useReplaceScreen();
  const shortfallCents = useWallet().data?.shortfallCents ?? 0;
  const [quote, setQuote] = useState<AdvanceQuote | null>(null);
  const createAdvance = useIdempotentCall('createAdvance', { onSuccess: openReceipt });

  function openQuote(amountCents: number, summary: PaySummary): void {
    setQuote({ amountCents, repaymentCents: Math.min(amountCents, shortfallCents), summary });
  }

  function openReceipt(response: ResponseOf<'createAdvance'>): void {
    if (!quote) return;
    const advance = buildAdvance(quote, response);
    // The receipt renders from this entry until its listener delivers the stored document.
    queryClient.setQueryData(getAdvanceSource(advance.memberId, advance.id).queryKey, [advance]);
    replaceScreen(`/advances/${advance.id}?isNew=true`);
  }

  function confirmQuote(): void {
    if (!quote) return;
    const { amountCents, summary } = quote;
    createAdvance.submit({
      request: { amountCents, payPeriodStart: summary.currentPeriod.startDate },
      summary: { amountCents },
    });
  }

  function closeQuote(): void {
    setQuote(null);
    createAdvance.reset();
  }

  return { quote, createAdvance, openQuote, closeQuote, confirmQuote };
}
