import { parseDeposits } from './deposits';

const UNDATED_TIP = 'Contact,Tips\nm@example.com,20';
const TWO_EQUAL_TIPS =
  'Contact,Date,Tips\nm@example.com,2027-01-04,20\nm@example.com,2027-01-04,20';

function deriveTipId(reference) {
  return parseDeposits(UNDATED_TIP, { kind: 'tip', reference }).rows[0].value.externalId;
}

test('reads French headers and kinds', () => {
  const { rows } = parseDeposits(
    'Identifiant;Courriel;Type;Montant\nP1;m@example.com;Prime;50,00 $',
    {},
  );

  expect(rows[0].value).toEqual({
    externalId: 'P1',
    contact: 'm@example.com',
    kind: 'bonus',
    amountCents: 5000,
  });
});

test('requires --kind for a file with no Kind column', () => {
  expect(() => parseDeposits(UNDATED_TIP, { reference: 'Lunch' })).toThrow('Add --kind tip');
});

test('requires --reference for a file with no ID or date', () => {
  expect(() => parseDeposits(UNDATED_TIP, { kind: 'tip' })).toThrow(
    'Name this payout with --reference',
  );
});

test('derives the same ID from a reference in another case and spacing', () => {
  expect(deriveTipId('lunch  2027/01/04')).toBe(deriveTipId('Lunch 2027-01-04'));
});

test('derives another ID from another reference', () => {
  expect(deriveTipId('Dinner 2027-01-04')).not.toBe(deriveTipId('Lunch 2027-01-04'));
});

test('keeps a tip and a bonus of one worker and date', () => {
  const text =
    'Contact,Date,Kind,Amount\nm@example.com,2027-01-04,tip,20\nm@example.com,2027-01-04,bonus,20';

  expect(parseDeposits(text, {}).rows).toHaveLength(2);
});

test('refuses a file with both a Tips and a Bonus column', () => {
  const text = 'Contact,Date,Tips,Bonus\nm@example.com,2027-01-04,20,20';

  expect(() => parseDeposits(text, { kind: 'tip' })).toThrow(
    'Only one of the columns "Tips" and "Bonus" can be read.',
  );
});

test('skips a worker who earned no tips', () => {
  const table = parseDeposits('ID,Contact,Tips\n1,m@example.com,0.00', { kind: 'tip' });

  expect(table).toMatchObject({ rows: [], failures: [], notes: ['Skipped 1 row of $0.00.'] });
});

test('fails two identical rows with no ID', () => {
  expect(parseDeposits(TWO_EQUAL_TIPS, { kind: 'tip' })).toMatchObject({
    rows: [],
    failures: [{ lineNumber: 2 }, { lineNumber: 3 }],
  });
});

test('sums two identical rows with --combine', () => {
  const { rows } = parseDeposits(TWO_EQUAL_TIPS, { kind: 'tip', combine: true });

  expect(rows).toMatchObject([{ value: { amountCents: 4000 } }]);
});

test('fails two rows with one ID that differ only by date', () => {
  const text = 'ID,Contact,Date,Tips\n7,m@example.com,2027-01-04,20\n7,m@example.com,2027-01-05,20';

  expect(parseDeposits(text, { kind: 'tip' }).failures).toHaveLength(2);
});
