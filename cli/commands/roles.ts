import { Argument, type Command } from 'commander';
import type { StaffClient, StaffRole } from '@/cli/client';
import { CommandError } from '@/cli/CommandError';
import { formatExamples, parseIdArgument } from '@/cli/options';
import { printLine } from '@/cli/terminal';
import type { InputOf } from '@/domain/api';
import { roleSchema } from '@/domain/contract';

function buildGrant(
  email: string,
  role: StaffRole,
  employerId: string | undefined,
): InputOf<'grantRole'> {
  if (role === 'employerAdmin') {
    if (!employerId) throw new CommandError('An employerAdmin needs --employer, with its ID.');
    return { email, role, employerId };
  }
  if (employerId)
    throw new CommandError(`The ${role} role covers every employer. Remove --employer.`);
  return { email, role };
}

async function grantRole(client: StaffClient, grant: InputOf<'grantRole'>): Promise<void> {
  const { isPasswordLinkSent } = await client.call('grantRole', grant);
  printLine(`${grant.email} now has the ${grant.role} role.`);
  if (isPasswordLinkSent) printLine('They were emailed a link to choose a password.');
}

async function revokeRole(client: StaffClient, email: string): Promise<void> {
  const { hadRole } = await client.call('revokeRole', { email });
  printLine(hadRole ? `${email} no longer has a staff role.` : `${email} had no staff role.`);
}

export function addRoleCommands(program: Command, client: StaffClient): void {
  program
    .command('grant-role')
    .summary('give someone a staff role')
    .description('Gives an email address its one staff role, and creates the account if it is new.')
    .argument('<email>', 'email address that no member uses')
    .addArgument(
      new Argument('<role>', 'staff role').choices(roleSchema.exclude(['member']).options),
    )
    .option('--employer <employer-id>', 'employer of an employerAdmin', parseIdArgument)
    .addHelpText(
      'after',
      formatExamples(
        'grant-role payroll@example.com employerAdmin --employer <employer-id>',
        'grant-role agent@example.com support',
      ),
    )
    .action((email: string, role: StaffRole, options: { employer?: string }) =>
      grantRole(client, buildGrant(email, role, options.employer)),
    );

  program
    .command('revoke-role')
    .description('remove someone’s staff role')
    .argument('<email>', 'email address')
    .addHelpText('after', formatExamples('revoke-role agent@example.com'))
    .action((email: string) => revokeRole(client, email));
}
