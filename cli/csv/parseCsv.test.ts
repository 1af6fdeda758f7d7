import { positiveAmountSchema } from '@/domain/money';
import { booleanCell, contactCell, createAmountCell } from './cells';
import { parseCsv } from './parseCsv';

const columns = {
  contact: {
    headers: ['Contact', 'Email', 'Téléphone'],
    schema: contactCell,
    allowsMultipleHeaders: true,
  },
  amountCents: { headers: ['Gross pay', 'Brut'], schema: createAmountCell(positiveAmountSchema) },
};
const columnsWithDefault = {
  ...columns,
  active: { headers: ['Active'], schema: booleanCell.default('yes') },
};

function parseValues(text, fileColumns = columns) {
  return parseCsv(text, fileColumns).rows.map(({ value }) => value);
}

test.each([
  ['CRLF line ends', 'Contact,Gross pay\r\nm@example.com,12.50\r\n'],
  ['CR line ends', 'Contact,Gross pay\rm@example.com,12.50'],
  ['semicolons and decimal commas', 'Contact;Brut\nm@example.com;12,50 $'],
  ['tabs', 'Contact\tGross pay\nm@example.com\t12.50'],
  ['spaces after the delimiter', 'Contact, Gross pay\nm@example.com, 12.50'],
  ['headers in another case and order', 'GROSS_PAY ($),email\n12.50,m@example.com'],
  ['a currency in a header', 'Contact,grossPay (CAD)\nm@example.com,12.50'],
  ['a title with commas', 'Paie, semaine 1, 2027\n\nContact;Brut\nm@example.com;12,50'],
  ['Excel’s separator line', 'sep=;\nContact;Brut\nm@example.com;12,50'],
  ['empty rows', 'Contact,Gross pay\n,\n\nm@example.com,12.50\n  \n,'],
  ['a row of totals', 'Contact,Gross pay\nm@example.com,12.50\nTotal,12.50'],
  ['two synonyms of which one is filled', 'Telephone,Email,Brut\n,m@example.com,12.50'],
  ['a synonym beside the documented header', 'Contact,Email,Brut\nm@example.com,x,12.50'],
])('reads a file with %s', (_name, text) => {
  const { rows, failures } = parseCsv(text, columns);

  expect(failures).toEqual([]);
  expect(rows).toMatchObject([{ value: { contact: 'm@example.com', amountCents: 1250 } }]);
});

test('keeps the valid rows beside an invalid one', () => {
  const text = 'Contact,Gross pay\nm@example.com,abc\ns@example.com,5';

  expect(parseValues(text)).toEqual([{ contact: 's@example.com', amountCents: 500 }]);
});

test('names the column, the value and the expected format of each invalid cell', () => {
  const { failures } = parseCsv('Contact,Gross pay\n,#REF!', columns);

  expect(failures[0].message).toBe(
    'Contact is empty. Enter an email address, or a mobile number with its area code. ' +
      'Gross pay is "#REF!". Enter an amount from $0.01 to $1,000,000.00, rounded to the cent, such as 1234.50.',
  );
});

test('counts titles, empty rows and wrapped cells in a line number', () => {
  const text = 'Week 1\n\nContact,Gross pay,Note\nm@example.com,5,"two\nlines"\n\nbad,5,';

  expect(parseCsv(text, columns).failures).toMatchObject([{ lineNumber: 7 }]);
});

test.each([
  ['an unquoted thousands comma', 'Contact,Gross pay,Note\nm@example.com,1,234.50,'],
  ['a truncated last row', 'Contact,Gross pay,Active\nm@example.com,12'],
])('fails a row with %s', (_name, text) => {
  expect(parseCsv(text, columnsWithDefault)).toMatchObject({
    rows: [],
    failures: [{ lineNumber: 2, message: expect.stringContaining('The header has 3 cells') }],
  });
});

test('applies the default of an omitted column', () => {
  const text = 'Contact,Gross pay\nm@example.com,5';

  expect(parseValues(text, columnsWithDefault)).toMatchObject([{ active: true }]);
});

test('does not apply a default to an empty cell', () => {
  const { failures } = parseCsv('Contact,Gross pay,Active\nm@example.com,5,', columnsWithDefault);

  expect(failures[0].message).toBe('Active is empty. Enter yes or no.');
});

test('notes the columns that it does not use', () => {
  const { notes } = parseCsv('Name,Contact,Gross pay,Overtime\nMaya,m@example.com,5,9', columns);

  expect(notes).toEqual(['Columns not used: "Name", "Overtime".']);
});

test.each([
  ['a missing column', 'Contact,Rate\nm@example.com,5', 'The header row is missing "Gross pay".'],
  ['only a header', 'Contact,Gross pay\n', 'The file has no rows below its header.'],
  ['an unclosed quote', 'Contact,Brut\n"m@example.com,5\ns@example.com,5', 'Line 2: A quotation'],
  [
    'two synonyms with different values',
    'Email,Téléphone,Brut\nm@example.com,5145550142,5',
    'Line 2: The columns "Email" and "Téléphone" have different values.',
  ],
])('refuses a file with %s', (_name, text, expectedMessage) => {
  expect(() => parseCsv(text, columns)).toThrow(expectedMessage);
});
