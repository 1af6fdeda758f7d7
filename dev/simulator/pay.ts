import { randomUUID } from 'node:crypto';
import { Option, type Command } from 'commander';
import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import { getDateInTimeZone } from '@/domain/calendar';
import { employers } from '@/domain/employers/employer';
import type { Member } from '@/domain/members/member';
import { formatCents } from '@/domain/money';
import { employerDepositKindSchema } from '@/domain/transactions/transaction';
import type { EmployerAdminCaller } from '@/functions/src/callables/caller';
import type { Dependencies } from '@/functions/src/dependencies';
import { recordShifts } from '@/functions/src/pay/recordShifts';
import { sendDeposits } from '@/functions/src/pay/sendDeposits';
import { settlePayPeriod } from '@/functions/src/pay/settlePayPeriod';
import { createAmountOption, createMemberOption, getMemberByContact } from './options';

interface ShiftOptions {
  member: string;
  amount: number;
  hours: number;
  date?: string;
  unapproved?: boolean;
}

interface TipOptions {
  member: string;
  amount: number;
  kind: string;
}

export function addPayCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('shift')
    .description('record a shift and its gross pay')
    .addOption(createMemberOption())
    .addOption(createAmountOption(16_000))
    .option('--hours <hours>', 'hours worked, such as 7.5', Number, 8)
    .option('--date <YYYY-MM-DD>', 'day of the shift (default: today)')
    .option('--unapproved', 'leave the shift waiting for approval')
    .action(async (options: ShiftOptions) =>
      console.log(await simulateShift(dependencies, options)),
    );

  program
    .command('tip')
    .description('send a tip, a bonus or a commission')
    .addOption(createMemberOption())
    .addOption(createAmountOption(3_500))
    .addOption(
      new Option('--kind <kind>', 'kind of deposit')
        .choices(employerDepositKindSchema.options)
        .default('tip'),
    )
    .action(async (options: TipOptions) => console.log(await simulateTip(dependencies, options)));

  program
    .command('payday')
    .description("settle the earliest unpaid period of the member's employer")
    .addOption(createMemberOption())
    .action(async ({ member }: { member: string }) =>
      console.log(await simulatePayday(dependencies, member)),
    );
}

function getAdminCaller({ employerId }: Member): EmployerAdminCaller {
  return { userId: 'simulator', employerId };
}

async function simulateShift(dependencies: Dependencies, options: ShiftOptions): Promise<string> {
  const { database, clock } = dependencies;
  const member = await getMemberByContact(dependencies, options.member);
  const { timeZone } = await database.getDocument(employers, member.employerId);
  const shift = {
    externalId: randomUUID(),
    contact: member.contact,
    date: options.date ?? getDateInTimeZone(clock.getCurrentTime(), timeZone),
    hours: options.hours,
    grossCents: options.amount,
    status: options.unapproved ? 'recorded' : 'approved',
  };

  assertRowsSucceeded(
    await recordShifts(dependencies, getAdminCaller(member), { shifts: [shift] }),
  );
  const gross = formatCents(shift.grossCents, 'en');
  return `Shift ${shift.status} for ${member.displayName}: ${shift.hours} h on ${shift.date}, ${gross}.`;
}

async function simulateTip(
  dependencies: Dependencies,
  { member: contact, kind, amount }: TipOptions,
): Promise<string> {
  const member = await getMemberByContact(dependencies, contact);
  const deposits = [{ externalId: randomUUID(), contact, kind, amountCents: amount }];

  assertRowsSucceeded(await sendDeposits(dependencies, getAdminCaller(member), { deposits }));
  return `Sent a ${kind} of ${formatCents(amount, 'en')} to ${member.displayName}.`;
}

async function simulatePayday(dependencies: Dependencies, contact: string): Promise<string> {
  const member = await getMemberByContact(dependencies, contact);
  const { openPeriodStart } = await dependencies.database.getDocument(employers, member.employerId);

  const caller = getAdminCaller(member);
  const request = { payPeriodStart: openPeriodStart };
  const { creditedCents, nextPayday } = await settlePayPeriod(dependencies, caller, request);
  const total = formatCents(creditedCents, 'en');
  return `Paid ${total} in all for the period from ${openPeriodStart}. The next payday is ${nextPayday}.`;
}
