import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@/domain/api';
import type { CalendarDate } from '@/domain/calendar';
import type { FinalReport, ProviderReport } from '@/functions/src/gateways/eTransfer';
import { eTransfer } from '@/functions/src/transfers/eTransfer';
import { handleETransferEvent } from '@/functions/src/transfers/handleETransferEvent';
import { memberTransfer } from '@/functions/src/transfers/memberTransfer';
import { getSeedTime, type SeedContext, type SeedEvent, type WorkerName } from './seedContext';

interface PlannedMemberTransfer {
  senderName: WorkerName;
  recipientName: WorkerName;
  amountCents: number;
  note: string;
}

interface PlannedETransfer extends Omit<RequestOf<'eTransfer'>, 'idempotencyKey'> {
  /** Without one, the transfer stays unclaimed. */
  outcome?: FinalReport;
}

const memberTransferByHistoryIndex: Record<number, PlannedMemberTransfer> = {
  20: {
    senderName: 'maya',
    recipientName: 'daniel',
    amountCents: 2_000,
    note: 'Pizza after close',
  },
  48: {
    senderName: 'sophie',
    recipientName: 'maya',
    amountCents: 1_500,
    note: 'Merci pour le taxi!',
  },
  75: { senderName: 'maya', recipientName: 'sophie', amountCents: 4_250, note: 'Concert ticket' },
  83: { senderName: 'daniel', recipientName: 'maya', amountCents: 1_800, note: 'Lunch' },
  91: { senderName: 'maya', recipientName: 'daniel', amountCents: 2_000, note: 'Gas money' },
};

const rent: PlannedETransfer = {
  recipientName: 'Luc Bergeron',
  contact: 'luc.bergeron@example.com',
  amountCents: 87_500,
  securityQuestion: 'Which street do I live on?',
  securityAnswer: 'Marquette',
  outcome: { status: 'completed' },
};

// Rent follows a payday rather than the calendar, so the balance covers it whatever today's date is.
const eTransferByHistoryIndex: Record<number, PlannedETransfer> = {
  32: rent,
  61: rent,
  77: {
    recipientName: 'Noah Tremblay',
    contact: '+15145550119',
    amountCents: 6_000,
    securityQuestion: 'Name of our first dog?',
    securityAnswer: 'Biscuit',
    outcome: { status: 'failed', reason: 'recipient_declined' },
  },
  90: rent,
  94: {
    recipientName: 'Priya Nair',
    contact: 'priya@example.com',
    amountCents: 7_500,
    securityQuestion: 'Where did we go camping?',
    securityAnswer: 'Orford',
  },
};

function planMemberTransfer(
  { dependencies, workers }: SeedContext,
  date: CalendarDate,
  { senderName, recipientName, ...fields }: PlannedMemberTransfer,
): SeedEvent {
  const request = {
    ...fields,
    idempotencyKey: randomUUID(),
    recipientMemberId: workers[recipientName].id,
    recipientContact: workers[recipientName].contact,
  };
  return {
    time: getSeedTime(date, 18, 40),
    run: () => memberTransfer(dependencies, workers[senderName].caller, request),
  };
}

function planETransfer(
  { dependencies, workers }: SeedContext,
  date: CalendarDate,
  { outcome, ...fields }: PlannedETransfer,
): SeedEvent[] {
  let transferId: string;

  function sendReport(report: ProviderReport): Promise<unknown> {
    return handleETransferEvent.handleEvent(dependencies, randomUUID(), { transferId, ...report });
  }

  async function sendTransfer(): Promise<void> {
    const request = { ...fields, idempotencyKey: randomUUID() };
    ({ transferId } = await eTransfer(dependencies, workers.maya.caller, request));
    // The outbox trigger would record the system time rather than the time of the history.
    await sendReport({ status: 'sent' });
  }

  const events: SeedEvent[] = [{ time: getSeedTime(date, 8, 15), run: sendTransfer }];
  if (outcome) events.push({ time: getSeedTime(date, 12, 47), run: () => sendReport(outcome) });
  return events;
}

/** Plans transfers between colleagues, and Maya's e-Transfers: rent, a declined one and an unclaimed one. */
export function planTransferEvents(context: SeedContext): SeedEvent[] {
  return context.dates.flatMap((date, historyIndex) => {
    const plannedMemberTransfer = memberTransferByHistoryIndex[historyIndex];
    const plannedETransfer = eTransferByHistoryIndex[historyIndex];
    return [
      ...(plannedMemberTransfer ? [planMemberTransfer(context, date, plannedMemberTransfer)] : []),
      ...(plannedETransfer ? planETransfer(context, date, plannedETransfer) : []),
    ];
  });
}
