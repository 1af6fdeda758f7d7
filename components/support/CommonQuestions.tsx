import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common';
import { MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { HOLD_DAYS, LODGING_AND_CAR_RENTAL_HOLD_DAYS } from '@/domain/transactions/authorization';
import { DAILY_LIMIT_CENTS, MONTHLY_LIMIT_CENTS } from '@/domain/transfers/limits';
import { E_TRANSFER_EXPIRY_DAYS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { navigateToPath } from '@/services/navigateToPath';
import { QuestionRow } from './QuestionRow';

const topics = [
  { name: 'fees', path: '/atms' },
  { name: 'earlyPay', path: '/settings/personal-limit' },
  { name: 'payday', path: '/earnings' },
  { name: 'holds', path: '/transactions' },
  { name: 'limits', path: '/send' },
  { name: 'lostCard', path: '/card' },
  { name: 'proofOfIncome', path: '/statements' },
] as const;

export function CommonQuestions(): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const answerValues = {
    minimum: formatShortMoney(MIN_ADVANCE_CENTS),
    dailyLimit: formatShortMoney(DAILY_LIMIT_CENTS),
    monthlyLimit: formatShortMoney(MONTHLY_LIMIT_CENTS),
    expiryDays: E_TRANSFER_EXPIRY_DAYS,
    holdDays: HOLD_DAYS,
    longHoldDays: LODGING_AND_CAR_RENTAL_HOLD_DAYS,
  };

  return (
    <RowGroup>
      {topics.map(({ name, path }) => (
        <QuestionRow
          key={name}
          question={t(`support.questions.${name}.question`)}
          answer={t(`support.questions.${name}.answer`, answerValues)}
          linkLabel={t(`support.questions.${name}.action`)}
          onLinkPress={() => navigateToPath(path)}
        />
      ))}
    </RowGroup>
  );
}
