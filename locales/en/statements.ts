import type { IncomeKind } from '@/domain/statements/totals';

const incomeKinds = {
  wages: 'Wages on payday',
  advance: 'Early pay',
  tip: 'Tips',
  bonus: 'Bonuses',
  commission: 'Commissions',
} satisfies Record<IncomeKind, string>;

export const statements = {
  title: 'Statements',
  detailTitle: 'Statement',
  proofTitle: 'Proof of income',
  proofMessage:
    'Share any month as a PDF. It shows your income, your balances and every transaction.',
  inProgress: 'In progress',
  summary: 'Summary',
  openingBalance: 'Opening balance',
  moneyIn: 'Money in',
  moneyOut: 'Money out',
  closingBalance: 'Closing balance',
  currentBalance: 'Balance so far',
  income: 'Employment income',
  incomeTotal: 'Total income',
  incomeKinds,
  entries: 'Transactions',
  entriesNote: 'Your balance is under each amount.',
  noEntries: 'No transactions for this month.',
  adjustments: { credit: 'Amount returned', debit: 'Rest of the final amount' },
  share: 'Share PDF',
  pdf: {
    fileName: 'Sunup-statement-{{month}}.pdf',
    title: 'Account statement',
    member: 'Account holder',
    employer: 'Employer',
    period: 'Period',
    periodDates: '{{startDate}} to {{endDate}}',
    issued: 'Issued',
    inProgress:
      'This month is not over. The statement covers activity up to the date it was issued.',
    date: 'Date',
    description: 'Description',
    balance: 'Balance',
    incomeNote:
      'Employment income is what the employer paid into this account during the period. Early pay is wages already earned and taken before payday. Wages on payday exclude it, so nothing is counted twice.',
    amountNote:
      'Amounts are in Canadian dollars, and balances include pending purchases. Dates follow the employer’s time zone.',
    contactNote: 'Questions about this statement? Write to {{email}} or call {{phone}}.',
  },
};
