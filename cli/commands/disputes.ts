import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { CommandError } from '@/cli/CommandError';
import { createAmountCell } from '@/cli/csv/cells';
import { formatCount, formatDollars, formatBlockQuote, formatTime } from '@/cli/format';
import {
  createArgumentParser,
  createYesOption,
  formatExamples,
  parseIdArgument,
} from '@/cli/options';
import { fetchPages } from '@/cli/paging';
import { printLine, requireConfirmation, type ConfirmationOptions } from '@/cli/terminal';
import type { DisputeSummary } from '@/domain/disputes/api';
import type { DisputeReason } from '@/domain/disputes/dispute';
import { positiveAmountSchema } from '@/domain/money';

interface ApprovalOptions extends ConfirmationOptions {
  /** In cents. */
  amount?: number;
}

interface DeclineOptions extends ConfirmationOptions {
  reason: string;
}

const labelByReason: Record<DisputeReason, string> = {
  unauthorized: 'did not make this purchase',
  duplicate: 'charged twice',
  wrong_amount: 'wrong amount',
  not_received: 'goods or service not received',
  refund_missing: 'refund not received',
  other: 'other',
};

async function fetchOpenDisputes(client: StaffClient): Promise<DisputeSummary[]> {
  const pages = await fetchPages((cursor: string | null) =>
    client.call('listOpenDisputes', { cursor }),
  );
  return pages.flatMap((page) => page.disputes);
}

async function fetchOpenDispute(client: StaffClient, disputeId: string): Promise<DisputeSummary> {
  const dispute = (await fetchOpenDisputes(client)).find((row) => row.disputeId === disputeId);
  if (!dispute) throw new CommandError('No open dispute has that ID. It may be resolved already.');
  return dispute;
}

function printDispute(dispute: DisputeSummary): void {
  printLine(`Dispute ${dispute.disputeId}, opened ${formatTime(dispute.createdAt)}`);
  printLine(`  Member: ${dispute.memberName} (${dispute.memberId})`);
  printLine(
    `  Purchase: ${formatDollars(dispute.amountCents)} at ${dispute.merchant}, ${formatDollars(dispute.unrefundedCents)} not refunded`,
  );
  if (dispute.unlinkedRefundCents > 0) {
    printLine(
      `  Check first: this merchant has since refunded ${formatDollars(dispute.unlinkedRefundCents)} without naming a purchase. It may be for this one.`,
    );
  }
  printLine(`  Reason: ${labelByReason[dispute.reason]}`);
  printLine(`${formatBlockQuote(dispute.details)}\n`);
}

async function listDisputes(client: StaffClient): Promise<void> {
  const disputes = await fetchOpenDisputes(client);
  disputes.forEach(printDispute);
  printLine(`${formatCount(disputes.length, 'open dispute')}.`);
}

async function approveDispute(
  client: StaffClient,
  disputeId: string,
  options: ApprovalOptions,
): Promise<void> {
  const dispute = await fetchOpenDispute(client, disputeId);
  printDispute(dispute);
  await requireConfirmation(
    `Credit ${formatDollars(options.amount ?? dispute.unrefundedCents)} to the member?`,
    options,
  );

  const { creditedCents } = await client.call('resolveDispute', {
    disputeId,
    outcome: 'approved',
    amountCents: options.amount,
  });
  printLine(`Approved the dispute and credited ${formatDollars(creditedCents)}.`);
}

async function declineDispute(
  client: StaffClient,
  disputeId: string,
  options: DeclineOptions,
): Promise<void> {
  printDispute(await fetchOpenDispute(client, disputeId));
  await requireConfirmation('Decline it? The member cannot dispute this purchase again.', options);

  await client.call('resolveDispute', { disputeId, outcome: 'declined', reason: options.reason });
  printLine('Declined the dispute.');
}

function addResolutionCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<dispute-id>', 'ID that list-disputes printed', parseIdArgument)
    .addOption(createYesOption());
}

export function addDisputeCommands(program: Command, client: StaffClient): void {
  program
    .command('list-disputes')
    .description('list the open disputes, oldest first')
    .addHelpText('after', formatExamples('list-disputes'))
    .action(() => listDisputes(client));

  addResolutionCommand(program, 'approve-dispute')
    .description('resolve a dispute with a credit')
    .option(
      '--amount <dollars>',
      'amount to credit (default: all that is not refunded)',
      createArgumentParser(createAmountCell(positiveAmountSchema)),
    )
    .addHelpText(
      'after',
      formatExamples('approve-dispute <dispute-id>', 'approve-dispute <dispute-id> --amount 12.50'),
    )
    .action((disputeId: string, options: ApprovalOptions) =>
      approveDispute(client, disputeId, options),
    );

  addResolutionCommand(program, 'decline-dispute')
    .description('resolve a dispute with no credit')
    .requiredOption('--reason <text>', 'explanation that the member sees')
    .addHelpText(
      'after',
      formatExamples(
        "decline-dispute <dispute-id> --reason 'The purchase was made with your PIN.'",
      ),
    )
    .action((disputeId: string, options: DeclineOptions) =>
      declineDispute(client, disputeId, options),
    );
}
