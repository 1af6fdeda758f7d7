import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/common';
import type { AccountNotEmptyReason } from '@/domain/auth/api';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { ClosureBlocker } from '@/hooks/settings/useAccountClosure';

const destinations: Record<AccountNotEmptyReason, { href: Href; isTab: boolean }> = {
  balance: { href: '/send', isTab: false },
  shortfall: { href: '/help?tab=chat', isTab: false },
  pending_transactions: { href: '/transactions', isTab: true },
  unsettled_pay: { href: '/earnings', isTab: true },
  open_dispute: { href: '/help?tab=chat', isTab: false },
  pending_cashback: { href: '/rewards', isTab: true },
};

/** Says why the account cannot close yet, and leads to the screen that resolves it. */
export function ClosureBlockerNotice({ reason, amountCents }: ClosureBlocker): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { href, isTab } = destinations[reason];

  return (
    <>
      <Banner
        variant="warning"
        title={t(`settings.closeAccount.blockers.${reason}.title`, {
          amount: formatMoney(amountCents),
        })}
        message={t(`settings.closeAccount.blockers.${reason}.message`)}
      />
      <Button
        label={t(`settings.closeAccount.blockers.${reason}.action`)}
        variant="secondary"
        onPress={() => (isTab ? router.dismissTo(href) : router.push(href))}
      />
    </>
  );
}
