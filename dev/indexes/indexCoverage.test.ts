import { isIndexCovered } from './indexCoverage';

/** In `fieldList`, a leading minus sign marks a descending field. */
function buildIndex(fieldList, collectionGroup = 'rows') {
  const fields = fieldList.split(' ').map((field) => ({
    fieldPath: field.replace('-', ''),
    order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  }));
  return { collectionGroup, fields };
}

const config = {
  indexes: [buildIndex('memberId type -createdAt'), buildIndex('memberId category -createdAt')],
  fieldOverrides: [{ collectionGroup: 'rows', fieldPath: 'readAt' }],
};

test.each([
  ['a declared index', 'memberId type -createdAt'],
  ['equality fields in another order', 'category memberId -createdAt'],
  ['a merge of two indexes', 'category memberId type -createdAt'],
  ['equality filters alone', 'memberId status'],
])('covers %s', (_description, fieldList) => {
  expect(isIndexCovered(config, buildIndex(fieldList))).toBe(true);
});

test.each([
  ['the opposite direction', 'memberId type createdAt'],
  ['a further equality field', 'memberId status type -createdAt'],
  ['fewer equality fields', 'memberId -createdAt'],
  ['a summed field', 'memberId type -createdAt amountCents'],
  ['an equality filter on an exempt field', 'memberId readAt'],
])('does not cover %s', (_description, fieldList) => {
  expect(isIndexCovered(config, buildIndex(fieldList))).toBe(false);
});

test('does not cover the same fields in another collection', () => {
  expect(isIndexCovered(config, buildIndex('memberId type -createdAt', 'other'))).toBe(false);
});
