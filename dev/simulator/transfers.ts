import { Argument, Option, type Command } from 'commander';
import { postWebhook } from '@/dev/server/postWebhook';
import { formatCents } from '@/domain/money';
import { failureReasonSchema, transfers } from '@/domain/transfers/transfer';
import { listDocuments } from '@/functions/src/database/paging';
import type { Dependencies } from '@/functions/src/dependencies';
import type { FinalReport } from '@/functions/src/gateways/eTransfer';
import { createMemberOption, getMemberByContact } from './options';

const reportByOutcome = {
  complete: { status: 'completed' },
  fail: { status: 'failed' },
  expire: { status: 'cancelled', reason: 'expired' },
} satisfies Record<string, FinalReport>;
type Outcome = keyof typeof reportByOutcome;

interface ETransferOptions {
  member: string;
  reason: string;
}

export function addTransferCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('etransfer')
    .description("complete, fail or expire the member's latest unclaimed e-Transfer")
    .addArgument(new Argument('<outcome>', 'what happens').choices(Object.keys(reportByOutcome)))
    .addOption(createMemberOption())
    .addOption(
      new Option('--reason <reason>', 'why it fails')
        .choices(failureReasonSchema.exclude(['expired']).options)
        .default('recipient_declined'),
    )
    .action(async (outcome: Outcome, options: ETransferOptions) =>
      console.log(await simulateOutcome(dependencies, outcome, options)),
    );
}

async function simulateOutcome(
  dependencies: Dependencies,
  outcome: Outcome,
  { member: contact, reason }: ETransferOptions,
): Promise<string> {
  const member = await getMemberByContact(dependencies, contact);
  const [transfer] = await listDocuments(
    dependencies.database
      .getCollection(transfers)
      .where('memberId', '==', member.id)
      .where('finalizedAt', '==', null)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (!transfer) {
    throw new Error(
      `${member.displayName} has no unclaimed e-Transfer. Send one in the app first.`,
    );
  }

  const event = { transferId: transfer.id, reason, ...reportByOutcome[outcome] };
  const { status } = await postWebhook<FinalReport>('handleETransferEvent', event);
  const amount = formatCents(transfer.amountCents, 'en');
  return `The e-Transfer of ${amount} to ${transfer.recipientName} now has the status ${status}.`;
}
