import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD, testStaffEmails, testWorkers, type TestWorker } from '@/dev/testLogins';
import type { CalendarDate } from '@/domain/calendar';
import { getAuthEmail } from '@/domain/contact';
import type { Dependencies } from '@/functions/src/dependencies';
import { createEmployer } from '@/functions/src/employers/createEmployer';
import { updateEmployerSettings } from '@/functions/src/employers/updateEmployerSettings';
import { assignRole, type RoleClaims } from '@/functions/src/members/assignRole';
import { createMember } from '@/functions/src/members/createMember';
import { SEED_TIME_ZONE, type SeedAccounts, type SeedWorker } from './seedContext';

export const PAYDAY_OFFSET_DAYS = 5;

/** Creates the employer, whose first period starts on `firstDate`, and every test login. */
export async function createSeedAccounts(
  dependencies: Dependencies,
  firstDate: CalendarDate,
): Promise<SeedAccounts> {
  const operator = await createUser(dependencies, testStaffEmails.operator, { role: 'operator' });
  const supportAgent = await createUser(dependencies, testStaffEmails.support, { role: 'support' });
  const { employerId } = await createEmployer(dependencies, operator, {
    name: 'Harbour & Pine',
    timeZone: SEED_TIME_ZONE,
    payFrequency: 'biweekly',
    openPeriodStart: firstDate,
    paydayOffsetDays: PAYDAY_OFFSET_DAYS,
    earlyAccessPct: 50,
  });
  const { userId } = await createUser(dependencies, testStaffEmails.employerAdmin, {
    role: 'employerAdmin',
    employerId,
  });
  const employerAdmin = { userId, employerId };
  await updateEmployerSettings(dependencies, employerAdmin, { autoPayEnabled: true });

  const workers = {
    maya: await createWorker(dependencies, employerId, testWorkers.maya),
    daniel: await createWorker(dependencies, employerId, testWorkers.daniel),
    sophie: await createWorker(dependencies, employerId, testWorkers.sophie),
  };
  return { workers, employerAdmin, supportAgent, operator };
}

async function createUser(
  { auth }: Dependencies,
  email: string,
  claims: RoleClaims,
): Promise<{ userId: string }> {
  const { uid } = await auth.createUser({ uid: randomUUID(), email, password: TEST_PASSWORD });
  await assignRole(auth, uid, claims);
  return { userId: uid };
}

async function createWorker(
  dependencies: Dependencies,
  employerId: string,
  worker: TestWorker,
): Promise<SeedWorker> {
  const { userId } = await createUser(dependencies, getAuthEmail(worker.contact), {
    role: 'member',
    employerId,
  });
  const member = await dependencies.database.runTransaction(async (transaction) =>
    createMember(transaction, {
      ...worker,
      id: userId,
      employerId,
      hasPassword: true,
      pendingCardId: null,
    }),
  );
  return {
    ...member,
    caller: { memberId: member.id, employerId, authenticatedAt: member.createdAt },
  };
}
