import { InvalidArgumentError, Option } from 'commander';
import { testWorkers, type TestWorker } from '@/dev/testLogins';
import { normalizeContact } from '@/domain/contact';
import { members, type Member } from '@/domain/members/member';
import { formatCents, parseAmountToCents, positiveAmountSchema } from '@/domain/money';
import type { Dependencies } from '@/functions/src/dependencies';
import { findMemberContact } from '@/functions/src/members/memberContacts';

const testWorkerByName = new Map<string, TestWorker>(Object.entries(testWorkers));

function parseMemberArgument(text: string): string {
  const contact = testWorkerByName.get(text.toLowerCase())?.contact ?? normalizeContact(text);
  if (contact === null) {
    const names = [...testWorkerByName.keys()].join(', ');
    throw new InvalidArgumentError(`Expected ${names}, an email address or a mobile number.`);
  }
  return contact;
}

/** Converts a command-line amount in dollars to cents. */
export function parseAmountArgument(text: string): number {
  const result = positiveAmountSchema.safeParse(parseAmountToCents(text, 'en'));
  if (!result.success) throw new InvalidArgumentError('Expected dollars from 0.01 to 1,000,000.');
  return result.data;
}

/** Returns `--member`, whose parsed value is a normalized contact for `getMemberByContact`. */
export function createMemberOption(): Option {
  return new Option('-m, --member <member>', 'first name of a test worker, email or mobile number')
    .argParser(parseMemberArgument)
    .default(testWorkers.maya.contact, 'maya');
}

/** Returns `--amount`, whose parsed value is in cents. */
export function createAmountOption(defaultCents: number): Option {
  return new Option('-a, --amount <dollars>', 'amount in dollars')
    .argParser(parseAmountArgument)
    .default(defaultCents, formatCents(defaultCents, 'en'));
}

export async function getMemberByContact(
  { database }: Dependencies,
  contact: string,
): Promise<Member> {
  const memberContact = await findMemberContact(database, contact);
  if (!memberContact) throw new Error(`No member has the contact ${contact}.`);
  return database.getDocument(members, memberContact.memberId);
}
