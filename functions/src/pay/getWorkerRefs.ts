import type { DocumentReference } from 'firebase-admin/firestore';
import { employers, type Employer } from '@/domain/employers/employer';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { members, type Member } from '@/domain/members/member';
import type { Database } from '../database/Database';

interface WorkerRefs {
  employer: DocumentReference<Employer>;
  member: DocumentReference<Member>;
  wallet: DocumentReference<Wallet>;
}

/** Returns the documents that every payment from an employer to a worker reads. */
export function getWorkerRefs(
  database: Database,
  employerId: string,
  memberId: string,
): WorkerRefs {
  return {
    employer: database.getRef(employers, employerId),
    member: database.getRef(members, memberId),
    wallet: database.getRef(wallets, memberId),
  };
}
