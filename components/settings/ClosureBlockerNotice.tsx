import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/common';
import type { AccountNotEmptyReason } from '@/domain/auth/api';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { ClosureBlocker } from '@/hooks/settings/useAccountClosure';
import { navigateToPath } from '@/services/navigateToPath';

const pathByReason: Record<AccountNotEmptyReason, Extract<Href, string>> = {
  balance: '/send',
  shortfall: '/help?tab=chat',
  pending_transactions: '/transactions',
  unsettled_pay: '/earnings',
  open_dispute: '/help?tab=chat',
  pending_cashback: '/rewards',
};

/** Says why the account cannot close yet, and leads to the screen that resolves it. */
export function ClosureBlockerNotice({ reason, amountCents }: ClosureBlocker): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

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
        onPress={() => navigateToPath(pathByReason[reason])}
      />
    </>
  );
}
