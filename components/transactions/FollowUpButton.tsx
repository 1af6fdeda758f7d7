import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import type { transactions } from '@/locales/en/transactions';
import { navigateToPath } from '@/services/navigateToPath';

interface FollowUp {
  name: keyof typeof transactions.followUps;
  path: Extract<Href, string>;
}

function getFollowUp(row: WalletTransaction): FollowUp | null {
  if (row.declineReason === 'insufficient_funds') return { name: 'seeBalance', path: '/' };
  if (row.declineReason) return { name: 'seeCard', path: '/card' };
  if (row.type === 'advance') return { name: 'seeReceipt', path: `/advances/${row.id}` };
  if (row.type === 'etransfer_out') return { name: 'seeETransfer', path: `/transfers/${row.id}` };
  if (row.type === 'cashback') return { name: 'seeRewards', path: '/rewards' };
  if (!row.payPeriodStart) return null;
  return { name: 'seePayPeriod', path: `/earnings?periodStart=${row.payPeriodStart}` };
}

/** Opens the screen on which the member can fix or follow `row`, if there is one. */
export function FollowUpButton({ row }: { row: WalletTransaction }): ReactElement | null {
  const { t } = useTranslation();
  const followUp = getFollowUp(row);
  if (!followUp) return null;

  const { name, path } = followUp;
  return (
    <Button
      variant={row.declineReason ? 'primary' : 'secondary'}
      label={t(`transactions.followUps.${name}`)}
      onPress={() => navigateToPath(path)}
    />
  );
}
