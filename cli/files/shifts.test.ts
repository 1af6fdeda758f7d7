import { parseShifts } from './shifts';

const LUNCH = 'm@example.com,2027-01-04,3:20,60.00,approved';
const DINNER = 'm@example.com,2027-01-04,5:20,100.00,approved';
const NEXT_DAY = 'm@example.com,2027-01-05,8,160.00,approved';

function parseWithoutIds(lines, options = {}) {
  return parseShifts(['Contact,Date,Hours,Gross,Status', ...lines].join('\n'), options);
}

function parseWithIds(lines) {
  return parseShifts(['Shift ID,Contact,Date,Hours,Gross,Status', ...lines].join('\n'), {});
}

function listIds({ rows }) {
  return rows.map(({ value }) => value.externalId);
}

function listFailedLines({ failures }) {
  return failures.map(({ lineNumber }) => lineNumber);
}

test('reads a timesheet from a French Excel', () => {
  const text = [
    'No de quart;Cellulaire;Date;Heures;Salaire brut;Statut',
    'Q1;514 555-0142;4 janv. 2027;7:30;1\u00A0150,25\u00A0$;En attente',
  ].join('\r\n');

  expect(parseShifts(text, {}).rows[0].value).toEqual({
    externalId: 'Q1',
    contact: '+15145550142',
    date: '2027-01-04',
    hours: 7.5,
    grossCents: 115_025,
    status: 'recorded',
  });
});

test('approves the shifts of a file with no Status column', () => {
  const { rows } = parseShifts('Contact,Date,Hours,Gross\nm@example.com,2027-01-04,8,160', {});

  expect(rows[0].value.status).toBe('approved');
});

describe('with an ID column', () => {
  test('keeps both parts of a split shift', () => {
    expect(listIds(parseWithIds([`A,${LUNCH}`, `B,${LUNCH}`]))).toEqual(['A', 'B']);
  });

  test('keeps one of two identical rows', () => {
    expect(parseWithIds([`A,${LUNCH}`, `A,${LUNCH}`])).toMatchObject({
      rows: [{ lineNumber: 2 }],
      failures: [],
      notes: ['Line 3: Skipped a repeat of line 2.'],
    });
  });

  test('fails both rows that use one ID for different shifts', () => {
    const table = parseWithIds([`A,${LUNCH}`, `B,${NEXT_DAY}`, `A,${DINNER}`]);

    expect(listIds(table)).toEqual(['B']);
    expect(listFailedLines(table)).toEqual([2, 4]);
  });

  test.each([
    ['is empty', ''],
    ['Excel rounded', '1.23457E+11'],
  ])('fails a row whose ID %s', (_name, id) => {
    expect(listFailedLines(parseWithIds([`${id},${LUNCH}`]))).toEqual([2]);
  });

  test('removes leading zeros from a numeric ID, as Excel does when it saves', () => {
    expect(listIds(parseWithIds([`0042,${LUNCH}`, `007-A,${DINNER}`]))).toEqual(['42', '007-A']);
  });
});

describe('with no ID column', () => {
  test('derives the ID that earlier imports stored', () => {
    expect(listIds(parseWithoutIds([LUNCH]))).toEqual([
      'csv-aaffc340ea2b5bbf713d85be2e1ac6ca98d507613ce534533ef6fbcaf9653363',
    ]);
  });

  test('derives the same IDs from a file in another order', () => {
    const ids = listIds(parseWithoutIds([LUNCH, NEXT_DAY]));

    expect(listIds(parseWithoutIds([NEXT_DAY, LUNCH]))).toEqual(ids.toReversed());
  });

  test('derives the same ID from another spelling and a corrected amount', () => {
    const corrected = parseWithoutIds(['M@Example.com,4 Jan 2027,4,$75.00,yes']);

    expect(listIds(corrected)).toEqual(listIds(parseWithoutIds([LUNCH])));
  });

  test.each([
    ['identical', LUNCH],
    ['different', DINNER],
  ])('fails two %s rows of one worker and date', (_name, secondLine) => {
    expect(listFailedLines(parseWithoutIds([LUNCH, secondLine, NEXT_DAY]))).toEqual([2, 3]);
  });

  test('sums a split shift with --combine', () => {
    const { rows } = parseWithoutIds([LUNCH, DINNER], { combine: true });

    expect(rows).toMatchObject([{ value: { hours: 8.66, grossCents: 16_000 } }]);
  });

  test('refuses to combine a file with an invalid row', () => {
    const lines = [LUNCH, DINNER.replace('100.00', 'n/a')];

    expect(() => parseWithoutIds(lines, { combine: true })).toThrow('Line 3: Gross pay is "n/a".');
  });

  test('refuses to combine an approved part with an unapproved one', () => {
    const lines = [LUNCH, DINNER.replace('approved', 'pending')];

    expect(() => parseWithoutIds(lines, { combine: true })).toThrow('Only part of the shift');
  });
});
