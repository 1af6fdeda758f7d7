import { formatContact, getAuthEmail, normalizeContact } from './contact';

describe('normalizeContact', () => {
  test.each(['(514) 555-0142', '514.555.0142', '+1 514 555 0142', '1-514-555-0142'])(
    'normalizes %j to E.164',
    (text) => {
      expect(normalizeContact(text)).toBe('+15145550142');
    },
  );

  test('trims an email address and converts it to lower case', () => {
    expect(normalizeContact('  Maya@Example.COM ')).toBe('maya@example.com');
  });

  test.each(['', '555-0142', 'maya@', 'maya', 'call 514 555 0142', '514 555 0142 ext. 7'])(
    'refuses %j',
    (text) => {
      expect(normalizeContact(text)).toBeNull();
    },
  );

  test('refuses the Auth email of a phone member', () => {
    expect(normalizeContact('15145550142@phone.sunup.invalid')).toBeNull();
  });
});

test('getAuthEmail maps a phone number to the reserved domain', () => {
  expect(getAuthEmail('+15145550142')).toBe('15145550142@phone.sunup.invalid');
});

test.each([
  ['+15145550142', '(514) 555-0142'],
  ['+33612345678', '+33 6 12 34 56 78'],
  ['maya@example.com', 'maya@example.com'],
])('formatContact formats %j as %j', (contact, expected) => {
  expect(formatContact(contact)).toBe(expected);
});
