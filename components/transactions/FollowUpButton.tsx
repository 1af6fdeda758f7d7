import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import type { transactions } from '@/locales/en/transactions';

interface FollowUp {
  name: keyof typeof transactions.followUps;
  href: Href;
  /** A tab is already under this screen, so the stack returns to it. */
  isTab?: boolean;
}

function getFollowUp(row: WalletTransaction): FollowUp | null {
  if (row.declineReason === 'insufficient_funds') {
    return { name: 'seeBalance', href: '/', isTab: true };
  }
  if (row.declineReason) return { name: 'seeCard', href: '/card' };
  if (row.type === 'advance') return { name: 'seeReceipt', href: `/advances/${row.id}` };
  if (row.type === 'etransfer_out') return { name: 'seeETransfer', href: `/transfers/${row.id}` };
  if (row.type === 'cashback') return { name: 'seeRewards', href: '/rewards', isTab: true };
  if (!row.payPeriodStart) return null;
  return { name: 'seePayPeriod', href: `/earnings?periodStart=${row.payPeriodStart}`, isTab: true };
}

/** Opens the screen on which the member can fix or follow `row`, if there is one. */
export function FollowUpButton({ row }: { row: WalletTransaction }): ReactElement | null {
  const { t } = useTranslation();
  const followUp = getFollowUp(row);
  if (!followUp) return null;

  const { name, href, isTab } = followUp;
  return (
    <Button
      variant={row.declineReason ? 'primary' : 'secondary'}
      label={t(`transactions.followUps.${name}`)}
      onPress={() => (isTab ? router.dismissTo(href) : router.push(href))}
    />
  );
}
