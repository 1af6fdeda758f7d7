import { employerContracts } from './api';

const newEmployer = {
  name: 'Harbour & Pine',
  timeZone: 'America/Toronto',
  payFrequency: 'semimonthly',
  openPeriodStart: '2027-02-16',
  paydayOffsetDays: 5,
  earlyAccessPct: 50,
};

test.each([
  ['timeZone', 'Canada/Laval'],
  ['openPeriodStart', '2027-02-15'],
  ['paydayOffsetDays', 15],
  ['earlyAccessPct', 51],
  ['name', ' '],
])('createEmployer refuses %s %j', (field, value) => {
  const { error } = employerContracts.createEmployer.request.safeParse({
    ...newEmployer,
    [field]: value,
  });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});

test.each([
  ['role', { email: 'lee@example.com', role: 'member' }],
  ['employerId', { email: 'lee@example.com', role: 'employerAdmin' }],
  ['email', { email: '514 555 0142', role: 'support' }],
])('grantRole refuses the %s of %j', (field, request) => {
  const { error } = employerContracts.grantRole.request.safeParse(request);

  expect(error.issues).toMatchObject([{ path: [field] }]);
});
