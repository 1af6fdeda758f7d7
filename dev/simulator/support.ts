import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import { messageBodySchema } from '@/domain/support/fields';
import { parseRequest } from '@/functions/src/callables/parseRequest';
import type { Dependencies } from '@/functions/src/dependencies';
import { replyToMember } from '@/functions/src/support/replyToMember';
import { createMemberOption, getMemberByContact } from './options';

export function addSupportCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('reply')
    .description('send a support reply in the chat')
    .argument('[message]', 'text of the reply', 'Thanks for writing! I’m looking into it now.')
    .addOption(createMemberOption())
    .action(async (message: string, { member }: { member: string }) =>
      console.log(await simulateReply(dependencies, member, message)),
    );
}

async function simulateReply(
  dependencies: Dependencies,
  contact: string,
  message: string,
): Promise<string> {
  const member = await getMemberByContact(dependencies, contact);
  const body = parseRequest(messageBodySchema, message);

  const request = { idempotencyKey: randomUUID(), memberId: member.id, body };
  await replyToMember(dependencies, { userId: 'simulator' }, request);
  return `Replied to ${member.displayName}.`;
}
