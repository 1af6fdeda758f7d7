import type { z } from 'zod/v3';
import { RefusalError } from '@/domain/errors';

// zod quotes a wrong enum value in full, and that value can be megabytes long.
const MAX_MESSAGE_LENGTH = 300;

export function toInvalidRequest({ issues }: z.ZodError): RefusalError {
  const messages = issues.map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`);
  return new RefusalError('invalid_request', messages.join('; ').slice(0, MAX_MESSAGE_LENGTH));
}

/** Parses `data`, or refuses it with a message that names each invalid field. */
export function parseRequest<Request>(
  schema: z.ZodType<Request, z.ZodTypeDef, unknown>,
  data: unknown,
): Request {
  const result = schema.safeParse(data);
  if (!result.success) throw toInvalidRequest(result.error);
  return result.data;
}
