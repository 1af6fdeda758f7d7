import type { AuthError } from 'firebase/auth';
import type { ErrorCode } from '@/domain/errors';

// The Firebase SDK appends it to the server's message.
const HTTP_STATUS_SUFFIX_PATTERN = / \[\d{3}\]$/;
const WRONG_LOGIN_MESSAGE = 'The email address or the password is wrong.';

const messageByAuthCode: Record<string, string> = {
  'auth/invalid-credential': WRONG_LOGIN_MESSAGE,
  'auth/invalid-email': WRONG_LOGIN_MESSAGE,
  'auth/user-not-found': WRONG_LOGIN_MESSAGE,
  'auth/wrong-password': WRONG_LOGIN_MESSAGE,
  'auth/user-disabled': 'The account is disabled.',
  'auth/too-many-requests': 'There were too many attempts. Try again in a few minutes.',
  'auth/network-request-failed': 'Sunup cannot be reached. Check your connection.',
};

/** The refusals that a staff call can return. The others concern members only. */
const messageByErrorCode: Partial<Record<ErrorCode, string>> = {
  unauthenticated: 'Your session has ended. Run the command again to sign in.',
  permission_denied:
    'Your account does not have the role for this command. --help lists the commands by role.',
  rate_limited: 'There were too many requests. Try again in a few minutes.',
  provider_unavailable: 'The email or card provider did not answer. Try again in a few minutes.',
  unavailable: 'Sunup is busy or cannot be reached, so the result is unknown.',
  agreement_inactive: 'The employer’s agreement with Sunup has ended.',
  contact_in_use: 'This email address or mobile number already has a Sunup account.',
  member_not_found:
    'No member was found. Check the contact or ID, and that the worker has finished signing up.',
  member_inactive: 'The member has closed their account.',
  card_state_invalid:
    'The member has no card waiting to be activated. They report a lost card in the app.',
  amount_exceeds_available: 'The amount is more than the unrefunded part of the purchase.',
  pay_period_invalid:
    'No pay period starts on that date, or an earlier one must be settled first. show-settings prints the open period.',
  pay_period_not_started: 'That pay period has not started yet.',
  pay_period_settled: 'That pay period is already settled, so its net pay cannot change.',
  net_pay_missing: 'Some workers have no net pay yet. Send it with submit-net-pay, then settle.',
  employer_not_found: 'No employer has that ID. reconcile lists the employers with their IDs.',
  shift_in_future: 'The date is in the future. Import the shift once it has been worked.',
  shift_already_paid:
    'This shift has been paid, so it cannot change. Record any extra pay as another shift.',
  dispute_not_found: 'No dispute has that ID. list-disputes prints the open ones.',
  dispute_final: 'That dispute is already resolved.',
};

export function describeSignInError({ code, message }: AuthError): string {
  return messageByAuthCode[code] ?? message;
}

export function describeRefusal(refusal: { errorCode: ErrorCode; message: string }): string {
  const serverMessage = refusal.message.replace(HTTP_STATUS_SUFFIX_PATTERN, '');
  return messageByErrorCode[refusal.errorCode] ?? `Sunup did not accept this. ${serverMessage}.`;
}
