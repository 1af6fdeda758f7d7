import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import { createActiveCard } from '@/dev/server/issueCard';
import type { TestWorker } from '@/dev/testLogins';
import { inviteWorkers } from '@/functions/src/auth/inviteWorkers';
import { getSeedTime, type SeedContext, type SeedEvent } from './seedContext';

const invitedWorkers: TestWorker[] = [
  { displayName: 'Amélie Roy', contact: '+15145550142', language: 'en' },
  { displayName: 'Jordan Lee', contact: 'jordan@example.com', language: 'en' },
];

async function sendInvitations({ dependencies, employerAdmin }: SeedContext): Promise<void> {
  assertRowsSucceeded(
    await inviteWorkers(dependencies, employerAdmin, { workers: invitedWorkers }),
  );
}

/**
 * Gives each worker an active card on the first day and invites two more today. The outbox trigger
 * delivers the invitations and their cards, so the terminal shows their codes.
 */
export function planMembershipEvents(context: SeedContext): SeedEvent[] {
  const cardEvents = Object.values(context.workers).map((worker) => ({
    time: context.startTime,
    run: () => createActiveCard(context.dependencies, worker),
  }));
  return [
    ...cardEvents,
    { time: getSeedTime(context.today, 0), run: () => sendInvitations(context) },
  ];
}
