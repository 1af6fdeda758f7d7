export const navigation = {
  home: 'Home',
  earnings: 'Earnings',
  transactions: 'Transactions',
  rewards: 'Rewards',
  settings: 'Settings',
  notFoundTitle: 'This link doesn’t work',
  notFoundMessage: 'It may be incomplete or out of date.',
  notFoundAction: 'Go to Home',
};
