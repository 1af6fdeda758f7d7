import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common';
import { MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { DAILY_LIMIT_CENTS, MONTHLY_LIMIT_CENTS } from '@/domain/transfers/limits';
import { E_TRANSFER_EXPIRY_DAYS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { QuestionRow } from './QuestionRow';

const topics = [
  { name: 'fees', href: '/atms' },
  { name: 'earlyPay', href: '/settings/personal-limit' },
  { name: 'payday', href: '/earnings' },
  { name: 'holds', href: '/transactions' },
  { name: 'limits', href: '/send' },
  { name: 'lostCard', href: '/card' },
  { name: 'proofOfIncome', href: '/statements' },
] as const;

export function CommonQuestions(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const answerValues = {
    minimum: formatMoney(MIN_ADVANCE_CENTS, { omitZeroCents: true }),
    dailyLimit: formatMoney(DAILY_LIMIT_CENTS, { omitZeroCents: true }),
    monthlyLimit: formatMoney(MONTHLY_LIMIT_CENTS, { omitZeroCents: true }),
    expiryDays: E_TRANSFER_EXPIRY_DAYS,
  };

  return (
    <RowGroup>
      {topics.map(({ name, href }) => (
        <QuestionRow
          key={name}
          question={t(`support.questions.${name}.question`)}
          answer={t(`support.questions.${name}.answer`, answerValues)}
          linkLabel={t(`support.questions.${name}.action`)}
          href={href}
        />
      ))}
    </RowGroup>
  );
}
