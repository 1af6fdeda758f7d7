import { randomUUID } from 'node:crypto';
import { Option, type Command } from 'commander';
import { sampleMerchants, type SampleMerchantKey } from '@/dev/sampleMerchants';
import { getCurrentCardRef } from '@/dev/server/getCurrentCardRef';
import { postWebhook } from '@/dev/server/postWebhook';
import type { Member } from '@/domain/members/member';
import { formatCents } from '@/domain/money';
import {
  getHoldCents,
  getUnrefundedCents,
  type Authorization,
} from '@/domain/transactions/authorization';
import type { AuthorizationResponse } from '@/domain/transactions/cardEvent';
import { transactions } from '@/domain/transactions/transaction';
import { listDocuments } from '@/functions/src/database/paging';
import type { Dependencies } from '@/functions/src/dependencies';
import { cardAuthorizations } from '@/functions/src/transactions/purchase';
import {
  createAmountOption,
  createMemberOption,
  getMemberByContact,
  parseAmountArgument,
} from './options';

interface PurchaseOptions {
  member: string;
  amount: number;
  merchant: SampleMerchantKey;
  hold?: boolean;
}

interface FollowUpOptions {
  member: string;
  amount?: number;
}

/** An event that applies to the member's latest purchase with `status`. */
interface FollowUpCommand {
  type: 'capture' | 'reversal' | 'refund';
  description: string;
  status: 'pending' | 'posted';
  getDefaultCents(authorization: Authorization): number;
}

const followUpCommands: FollowUpCommand[] = [
  {
    type: 'capture',
    description: 'post the latest pending purchase at its final amount',
    status: 'pending',
    getDefaultCents: getHoldCents,
  },
  {
    type: 'reversal',
    description: 'release the hold of the latest pending purchase',
    status: 'pending',
    getDefaultCents: getHoldCents,
  },
  {
    type: 'refund',
    description: 'refund the latest posted purchase',
    status: 'posted',
    getDefaultCents: getUnrefundedCents,
  },
];

export function addCardCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('purchase')
    .description('pay with the card')
    .addOption(createMemberOption())
    .addOption(createAmountOption(1_840))
    .addOption(
      new Option('--merchant <merchant>', 'where to pay')
        .choices(Object.keys(sampleMerchants))
        .default('cafe'),
    )
    .option('--hold', 'leave the purchase pending until a capture')
    .action(async (options: PurchaseOptions) =>
      console.log(await simulatePurchase(dependencies, options)),
    );

  program
    .command('atm')
    .description('withdraw cash at an ATM')
    .addOption(createMemberOption())
    .addOption(createAmountOption(6_000))
    .action(async (options: Omit<PurchaseOptions, 'merchant'>) =>
      console.log(await simulatePurchase(dependencies, { ...options, merchant: 'atm' })),
    );

  for (const command of followUpCommands) {
    program
      .command(command.type)
      .description(command.description)
      .addOption(createMemberOption())
      .option(
        '-a, --amount <dollars>',
        'amount in dollars (default: all of it)',
        parseAmountArgument,
      )
      .action(async (options: FollowUpOptions) =>
        console.log(await simulateFollowUp(dependencies, command, options)),
      );
  }
}

async function simulatePurchase(
  dependencies: Dependencies,
  options: PurchaseOptions,
): Promise<string> {
  const member = await getMemberByContact(dependencies, options.member);
  const event = {
    issuerCardRef: await getCurrentCardRef(dependencies, member.id),
    authorizationId: randomUUID(),
    amountCents: options.amount,
    merchant: sampleMerchants[options.merchant],
  };
  const summary = `${formatCents(event.amountCents, 'en')} at ${event.merchant.name} for ${member.displayName}`;

  const response = await postWebhook<AuthorizationResponse>('handleCardIssuerEvent', {
    ...event,
    type: 'authorization',
  });
  if (!response.approved) return `Declined ${summary}: ${response.declineReason}.`;
  if (options.hold) return `Placed a hold of ${summary}.`;

  await postWebhook('handleCardIssuerEvent', { ...event, type: 'capture' });
  return `Posted ${summary}.`;
}

async function getLatestAuthorization(
  { database }: Dependencies,
  member: Member,
  status: FollowUpCommand['status'],
): Promise<Authorization> {
  const [row] = await listDocuments(
    database
      .getCollection(transactions)
      .where('memberId', '==', member.id)
      .where('type', '==', 'card_purchase')
      .where('status', '==', status)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (!row) throw new Error(`${member.displayName} has no ${status} purchase.`);
  return database.getDocument(cardAuthorizations, row.id);
}

async function simulateFollowUp(
  dependencies: Dependencies,
  { type, status, getDefaultCents }: FollowUpCommand,
  options: FollowUpOptions,
): Promise<string> {
  const member = await getMemberByContact(dependencies, options.member);
  const authorization = await getLatestAuthorization(dependencies, member, status);
  const { authorizationId, merchant } = authorization;
  const amountCents = options.amount ?? getDefaultCents(authorization);
  if (amountCents === 0)
    throw new Error(`The latest purchase, at ${merchant.name}, is already refunded.`);

  const issuerCardRef = await getCurrentCardRef(dependencies, member.id);
  await postWebhook('handleCardIssuerEvent', {
    type,
    issuerCardRef,
    authorizationId,
    amountCents,
    merchant,
  });
  return `Sent a ${type} of ${formatCents(amountCents, 'en')} from ${merchant.name} for ${member.displayName}.`;
}
