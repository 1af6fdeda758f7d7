import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { processDocuments, type JobResult } from '../jobs/processDocuments';
import { invitations } from './invitation';

/** Marks the pending invitations whose `expiresAt` has passed as expired. */
export function expireInvitations(dependencies: Dependencies): Promise<JobResult> {
  const { clock, database } = dependencies;
  return processDocuments(dependencies, {
    name: 'expireInvitations',
    query: database
      .getCollection(invitations)
      .where('status', '==', 'pending')
      .where('expiresAt', '<=', clock.getCurrentTime()),
    processDocument: ({ id }) => expireInvitation(database, id),
  });
}

function expireInvitation(database: Database, invitationId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { invitation } = await transaction.read({
      required: { invitation: database.getRef(invitations, invitationId) },
    });
    if (invitation.status === 'pending') {
      transaction.update(invitations, invitationId, { status: 'expired' });
    }
  });
}
