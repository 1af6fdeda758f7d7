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

/**
 * Gives each worker an active card on the first day and invites two more today. The outbox trigger
 * delivers the invitations and their cards, so the terminal shows their codes.
 */
export function planMembershipEvents({
  dependencies,
  workers,
  employerAdmin,
  dates,
}: SeedContext): SeedEvent[] {
  const cardEvents = dates.slice(0, 1).map((firstDate) => ({
    time: getSeedTime(firstDate, 0),
    run: () =>
      Promise.all(Object.values(workers).map((worker) => addActiveCard(dependencies, worker))),
  }));
  const invitationEvents = dates.slice(-1).map((today) => ({
    time: getSeedTime(today, 0),
    run: () =>
      inviteWorkers(dependencies, employerAdmin, { workers: invitedWorkers }).then(
        assertRowsSucceeded,
      ),
  }));
  return [...cardEvents, ...invitationEvents];
}
