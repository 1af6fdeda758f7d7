import { createETransferFormSchema, getAnswerViolation } from './eTransferForm';

const typedValues = {
  recipientName: ' Priya Nair ',
  contact: '514.555.0142',
  amountCents: '1 234,50 $',
  securityQuestion: "Nom de l'école?",
  securityAnswer: 'Laurière',
};

test('converts typed text to the fields of a request', () => {
  expect(createETransferFormSchema('fr').parse(typedValues)).toEqual({
    recipientName: 'Priya Nair',
    contact: '+15145550142',
    amountCents: 123_450,
    securityQuestion: "Nom de l'école?",
    securityAnswer: 'Laurière',
  });
});

test('refuses an answer in the question while another field is still invalid', () => {
  const values = { ...typedValues, amountCents: '', securityAnswer: 'ecole' };

  const { error } = createETransferFormSchema('fr').safeParse(values);

  expect(error?.issues.map(({ path }) => path)).toEqual([['amountCents'], ['securityAnswer']]);
});

test.each([
  ['', 'length'],
  ['a'.repeat(26), 'length'],
  ['two words', 'characters'],
  ['ecole', 'inQuestion'],
])('the refused answer "%s" has the violation %s', (answer, expected) => {
  expect(getAnswerViolation(answer)).toBe(expected);
});
