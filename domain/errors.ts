import { z } from 'zod/v3';

const errorCodeSchema = z.enum([
  // Any callable
  'invalid_request',
  'unauthenticated',
  'permission_denied',
  'rate_limited',
  'provider_unavailable',
  'unavailable',
  'idempotency_conflict',
  'request_cancelled',
  // Membership
  'invitation_invalid',
  'invitation_expired',
  'agreement_inactive',
  'contact_mismatch',
  'contact_in_use',
  'verification_code_invalid',
  'verification_code_expired',
  'too_many_attempts',
  'credentials_invalid',
  'recent_sign_in_required',
  'member_not_found',
  'member_inactive',
  'account_not_empty',
  // Card
  'activation_code_invalid',
  'activation_locked',
  'card_state_invalid',
  // Pay
  'amount_below_minimum',
  'amount_exceeds_available',
  'pay_period_changed',
  'pay_period_invalid',
  'pay_period_not_started',
  'pay_period_settled',
  'net_pay_missing',
  'employer_not_found',
  'external_id_conflict',
  'shift_in_future',
  'shift_already_paid',
  // Transfers
  'insufficient_funds',
  'self_transfer',
  'daily_limit_exceeded',
  'monthly_limit_exceeded',
  'transfer_not_found',
  'transfer_final',
  // Disputes
  'transaction_not_found',
  'dispute_not_allowed',
  'dispute_not_found',
  'dispute_final',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The `details` of an HttpsError: the error code and the values that a screen needs to explain it. */
const refusalSchema = z.object({
  errorCode: errorCodeSchema,
  availableCents: z.number().optional(),
  attemptsRemaining: z.number().optional(),
  /** ISO 8601 time at which a lockout or a rate limit ends. */
  retryAt: z.string().optional(),
  /** Distinguishes causes that share an error code, such as a used and an unknown invitation. */
  reason: z.string().optional(),
});
export type RefusalDetails = Omit<z.infer<typeof refusalSchema>, 'errorCode'>;

/** An expected, coded failure. Handlers throw it, and the app and the CLI receive it again. */
export class RefusalError extends Error {
  readonly errorCode: ErrorCode;
  readonly details: RefusalDetails;

  constructor(errorCode: ErrorCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.name = 'RefusalError';
    this.errorCode = errorCode;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...errorCodes: ErrorCode[]): error is RefusalError {
  return error instanceof RefusalError && errorCodes.includes(error.errorCode);
}

/**
 * Returns the refusal that a failed call carries. A failure without one, such as a timeout, is
 * `unavailable`: the request may or may not have committed.
 */
export function parseRefusal(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;

  const parsed = z.object({ message: z.string(), details: refusalSchema }).safeParse(error);
  if (!parsed.success) return new RefusalError('unavailable', String(error));

  const { errorCode, ...details } = parsed.data.details;
  return new RefusalError(errorCode, parsed.data.message, details);
}
