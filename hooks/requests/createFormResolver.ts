import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { ZodType, ZodTypeDef } from 'zod/v3';

/**
 * Returns a resolver that reports the first issue of each field of `schema`. Metro loads the
 * package's own resolvers as CommonJS, which bundles react-hook-form a second time (155 KB).
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
