import type { Employer } from '@/domain/employers/employer';
import type { Wallet } from '@/domain/ledger/wallet';
import type { Member } from '@/domain/members/member';
import { useSession } from '@/hooks/auth/useSession';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getEmployerSource, getMemberSource, getWalletSource } from '@/services/firebase/account';

export function useMember(): QueryResult<Member> {
  return useLiveQuery(getMemberSource(useSession().memberId));
}

export function useWallet(): QueryResult<Wallet> {
  return useLiveQuery(getWalletSource(useSession().memberId));
}

export function useEmployer(): QueryResult<Employer> {
  return useLiveQuery(getEmployerSource(useSession().employerId));
}
