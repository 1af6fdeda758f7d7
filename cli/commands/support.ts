import { randomUUID } from 'node:crypto';
import { Argument, type Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { createTextCell } from '@/cli/csv/cells';
import { formatCount, formatBlockQuote, formatTime, quoteText } from '@/cli/format';
import {
  createArgumentParser,
  createYesOption,
  formatExamples,
  parseIdArgument,
} from '@/cli/options';
import { fetchPages } from '@/cli/paging';
import {
  printLine,
  printTable,
  requireConfirmation,
  type ConfirmationOptions,
} from '@/cli/terminal';
import { formatContact } from '@/domain/contact';
import type { PageCursor } from '@/domain/support/api';
import { messageBodySchema } from '@/domain/support/fields';

const languageNames = { en: 'English', fr: 'French' };

async function listThreads(client: StaffClient): Promise<void> {
  const pages = await fetchPages((cursor: PageCursor | null) =>
    client.call('listSupportThreads', { cursor }),
  );
  const threads = pages.flatMap((page) => page.threads);

  printTable(threads, {
    'Waiting since': (row) => formatTime(row.waitingSince ?? row.lastMessageAt),
    Name: (row) => row.displayName,
    'Member ID': (row) => row.memberId,
    'Last message': (row) => quoteText(row.lastMessageBody),
  });
  printLine(`${formatCount(threads.length, 'thread')} waiting for a reply.`);
}

async function readThread(client: StaffClient, memberId: string): Promise<void> {
  const pages = await fetchPages((cursor: PageCursor | null) =>
    client.call('getSupportThread', { memberId, cursor }),
  );
  const { displayName, contact, language, status } = pages[0].member;

  printLine(
    `${displayName}, ${formatContact(contact)} (${status}, uses ${languageNames[language]})`,
  );
  for (const { sentAt, fromAgent, body } of pages.toReversed().flatMap((page) => page.messages)) {
    printLine(`\n${formatTime(sentAt)} ${fromAgent ? 'Support' : 'Member'}`);
    printLine(formatBlockQuote(body));
  }
}

async function sendReply(client: StaffClient, memberId: string, body: string): Promise<void> {
  await client.call('replyToMember', { idempotencyKey: randomUUID(), memberId, body });
  printLine('Sent the reply.');
}

async function reissueCard(
  client: StaffClient,
  memberId: string,
  options: ConfirmationOptions,
): Promise<void> {
  await requireConfirmation(
    'Order a new card? The one that was sent can then never be activated.',
    options,
  );
  await client.call('reissueCard', { memberId });
  printLine('Ordered a new card.');
}

function createMemberArgument(): Argument {
  return new Argument('<member-id>', 'ID that list-threads printed').argParser(parseIdArgument);
}

export function addSupportCommands(program: Command, client: StaffClient): void {
  program
    .command('list-threads')
    .description('list the chats that wait for a reply, oldest first')
    .addHelpText('after', formatExamples('list-threads'))
    .action(() => listThreads(client));

  program
    .command('read-thread')
    .description('print a member’s chat')
    .addArgument(createMemberArgument())
    .addHelpText('after', formatExamples('read-thread <member-id>'))
    .action((memberId: string) => readThread(client, memberId));

  program
    .command('reply')
    .description('answer a member in their chat')
    .addArgument(createMemberArgument())
    .argument(
      '<message>',
      'text, in the member’s language',
      createArgumentParser(createTextCell(messageBodySchema)),
    )
    .addHelpText('after', formatExamples("reply <member-id> 'The $20 hold ends on Friday.'"))
    .action((memberId: string, body: string) => sendReply(client, memberId, body));

  program
    .command('reissue-card')
    .description('replace a card that never arrived')
    .addArgument(createMemberArgument())
    .addOption(createYesOption())
    .addHelpText('after', formatExamples('reissue-card <member-id>'))
    .action((memberId: string, options: ConfirmationOptions) =>
      reissueCard(client, memberId, options),
    );
}
