import type { ErrorCode } from '@/domain/errors';

const unexpected = 'Something went wrong, and nothing was changed. Please try again.';

const byCode = {
  invalid_request: 'Something you entered isn’t right. Check it and try again.',
  unauthenticated: 'You were signed out. Sign in again to continue.',
  permission_denied: 'This account can’t use the Sunup app. Sign in with your worker account.',
  rate_limited: 'That’s too many tries for now.',
  provider_unavailable: 'One of our partners isn’t answering. Try again in a few minutes.',
  unavailable: 'We can’t reach Sunup. Check your connection and try again.',
  idempotency_conflict: unexpected,
  request_cancelled: 'That didn’t go through, and nothing was changed. You can try again.',

  invitation_invalid: 'We don’t recognize that code. Check it, or ask your employer for a new one.',
  invitation_expired: 'This invitation has expired. Ask your employer to send a new one.',
  agreement_inactive: 'Your employer isn’t offering Sunup right now. Ask your manager for details.',
  contact_mismatch: 'Use the mobile number or email that your invitation was sent to.',
  contact_in_use: 'There’s already an account for this number or email. Sign in instead.',
  verification_code_invalid: 'That code isn’t right.',
  verification_code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'That’s too many tries for this code. Send a new one.',
  credentials_invalid: 'That number, email or password isn’t right.',
  recent_sign_in_required: 'For your security, enter your password again.',
  member_not_found: 'We couldn’t find a Sunup member with that number or email.',
  member_inactive:
    'Early pay ended with your job. You can still spend and send what’s in your wallet.',
  account_not_empty: 'Your account still has money in it or on the way.',

  activation_code_invalid: 'That code doesn’t match your card.',
  activation_locked: 'Activation is paused after five wrong codes.',
  card_state_invalid: 'Your card’s status has changed. Check it and try again.',

  amount_below_minimum: 'The least you can take is {{minimum}}.',
  amount_exceeds_available: 'You can take up to {{available}} right now.',
  pay_period_changed:
    'A new pay period has started. Check the new amount and payday, then try again.',

  insufficient_funds: 'You have only {{available}}.',
  self_transfer: 'That’s you. Choose someone else to send money to.',
  daily_limit_exceeded: 'That’s over your daily limit. You can send {{available}} more today.',
  monthly_limit_exceeded:
    'That’s over your monthly limit. You can send {{available}} more this month.',
  transfer_not_found: 'We couldn’t find that transfer.',
  transfer_final: 'It’s too late to cancel this e-Transfer.',

  transaction_not_found: 'We couldn’t find that transaction.',
  dispute_not_allowed: 'This transaction can’t be reported. Chat with us if something looks wrong.',

  // Only staff callables return these.
  pay_period_invalid: unexpected,
  pay_period_not_started: unexpected,
  pay_period_settled: unexpected,
  net_pay_missing: unexpected,
  employer_not_found: unexpected,
  external_id_conflict: unexpected,
  shift_in_future: unexpected,
  shift_already_paid: unexpected,
  dispute_not_found: unexpected,
  dispute_final: unexpected,
} satisfies Record<ErrorCode, string>;

export const errors = {
  byCode,
  attemptsRemaining_one: '{{count}}\u00A0try left.',
  attemptsRemaining_other: '{{count}}\u00A0tries left.',
  retryAt: 'Wait until {{time}} to try again.',
};
