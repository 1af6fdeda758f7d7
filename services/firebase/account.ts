import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { employers, type Employer } from '@/domain/employers/employer';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { members, type Member, type MemberPreferences } from '@/domain/members/member';
import type { FirebaseClient } from './client';
import { createDocumentSource, type LiveSource } from './liveSources';

export function getMemberSource(memberId: string): LiveSource<Member> {
  return createDocumentSource(members, { id: memberId, isSaved: true });
}

export function getWalletSource(memberId: string): LiveSource<Wallet> {
  return createDocumentSource(wallets, { id: memberId, isSaved: true });
}

export function getEmployerSource(employerId: string): LiveSource<Employer> {
  return createDocumentSource(employers, { id: employerId, isSaved: true });
}

export type PreferenceChanges = Partial<
  Omit<MemberPreferences, 'autoPayConsentedAt'> & { isAutoPayOn: boolean }
>;

export function updatePreferences(
  { firestore }: FirebaseClient,
  memberId: string,
  { isAutoPayOn, ...changes }: PreferenceChanges,
): Promise<void> {
  const values =
    isAutoPayOn === undefined
      ? changes
      : { ...changes, autoPayConsentedAt: isAutoPayOn ? serverTimestamp() : null };
  const fields = Object.entries(values).map(([name, value]) => [`preferences.${name}`, value]);
  return updateDoc(doc(firestore, members.name, memberId), Object.fromEntries(fields));
}
