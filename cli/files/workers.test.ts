import { parseWorkers } from './workers';

test.each([
  ['Nom;Courriel\nÉloïse Côté;e@example.com'],
  ['Nom;Prénom;Courriel\nCôté;Éloïse;e@example.com'],
  ['First name,Last name,Full name,Email\nÉloïse,Côté,Éloïse Côté,e@example.com'],
])('reads the whole name from %j', (text) => {
  expect(parseWorkers(text).rows[0].value.displayName).toBe('Éloïse Côté');
});

test('refuses a file with no name column', () => {
  expect(() => parseWorkers('Email\ne@example.com')).toThrow('The file needs a Name column');
});

test('reads an empty language as English', () => {
  const { rows } = parseWorkers(
    'Name,Email,Langue\nMaya,m@example.com,\nÉloïse,e@example.com,Français',
  );

  expect(rows.map(({ value }) => value.language)).toEqual(['en', 'fr']);
});

test('fails two workers who share a contact', () => {
  const { failures } = parseWorkers('Name,Email\nMaya,m@example.com\nMarc,M@example.com');

  expect(failures).toMatchObject([{ lineNumber: 2 }, { lineNumber: 3 }]);
});
