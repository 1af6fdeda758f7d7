import { z } from 'zod/v3';

import { createFormResolver } from './createFormResolver';

const codeSchema = z.string().trim().min(3, 'too_short').regex(/^\d+$/, 'not_numeric');
const resolveForm = createFormResolver(z.object({ code: codeSchema }));

test('returns the parsed values of a valid form', () => {
  const result = resolveForm({ code: ' 123 ' }, undefined, { fields: {} });

  expect(result).toEqual({ values: { code: '123' }, errors: {} });
});

test('reports the first issue of a field', () => {
  const result = resolveForm({ code: 'x' }, undefined, { fields: {} });

  expect(result.errors.code.message).toBe('too_short');
});
