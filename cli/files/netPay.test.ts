import { parseNetPay } from './netPay';

test('fails two rows of one worker, because the second would replace the first', () => {
  const text = 'Contact,Net pay\n514-555-0142,400\n(514) 555-0142,400';

  expect(parseNetPay(text)).toMatchObject({
    rows: [],
    failures: [{ lineNumber: 2 }, { lineNumber: 3 }],
  });
});

test('refuses a tip file', () => {
  expect(() => parseNetPay('Contact,Amount\nm@example.com,20')).toThrow('is missing "Net pay"');
});
