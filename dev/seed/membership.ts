import { randomUUID } from 'node:crypto';
import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import { createInactiveCard } from '@/dev/server/issueCard';
import type { TestWorker } from '@/dev/testLogins';
import { inviteWorkers } from '@/functions/src/auth/inviteWorkers';
import { activateCard } from '@/functions/src/card/activateCard';
import type { Dependencies } from '@/functions/src/dependencies';
import { getSeedTime, type SeedContext, type SeedEvent, type SeedWorker } from './seedContext';

const invitedWorkers: TestWorker[] = [
  { displayName: 'Amélie Roy', contact: '+15145550142', language: 'en' },
  { displayName: 'Jordan Lee', contact: 'jordan@example.com', language: 'en' },
];

async function addActiveCard(dependencies: Dependencies, worker: SeedWorker): Promise<void> {
  const { activationCode } = await createInactiveCard(dependencies, worker);
  await activateCard(dependencies, worker.caller, { idempotencyKey: randomUUID(), activationCode });
}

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
    run: () => addActiveCard(context.dependencies, worker),
  }));
  return [
    ...cardEvents,
    { time: getSeedTime(context.today, 0), run: () => sendInvitations(context) },
  ];
}
