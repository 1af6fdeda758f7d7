import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common';
import { MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { HOLD_DAYS, LODGING_AND_CAR_RENTAL_HOLD_DAYS } from '@/domain/transactions/authorization';
import { DAILY_LIMIT_CENTS, MONTHLY_LIMIT_CENTS } from '@/domain/transfers/limits';
import { E_TRANSFER_EXPIRY_DAYS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { QuestionRow } from './QuestionRow';

const topics = [
  { name: 'fees', openScreen: () => router.navigate('/atms') },
  { name: 'earlyPay', openScreen: () => router.navigate('/settings/personal-limit') },
  { name: 'payday', openScreen: () => router.dismissTo('/earnings') },
  { name: 'holds', openScreen: () => router.dismissTo('/transactions') },
  { name: 'limits', openScreen: () => router.navigate('/send') },
  { name: 'lostCard', openScreen: () => router.navigate('/card') },
  { name: 'proofOfIncome', openScreen: () => router.navigate('/statements') },
] as const;

export function CommonQuestions(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const answerValues = {
    minimum: formatMoney(MIN_ADVANCE_CENTS, { omitZeroCents: true }),
    dailyLimit: formatMoney(DAILY_LIMIT_CENTS, { omitZeroCents: true }),
    monthlyLimit: formatMoney(MONTHLY_LIMIT_CENTS, { omitZeroCents: true }),
    expiryDays: E_TRANSFER_EXPIRY_DAYS,
    holdDays: HOLD_DAYS,
    longHoldDays: LODGING_AND_CAR_RENTAL_HOLD_DAYS,
  };

  return (
    <RowGroup>
      {topics.map(({ name, openScreen }) => (
        <QuestionRow
          key={name}
          question={t(`support.questions.${name}.question`)}
          answer={t(`support.questions.${name}.answer`, answerValues)}
          linkLabel={t(`support.questions.${name}.action`)}
          onLinkPress={openScreen}
        />
      ))}
    </RowGroup>
  );
}
