import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/domain/errors';
import type { ServerAction } from '@/hooks/requests/useServerAction';

/** Explains a wrong one-time code, and says when a new one is needed. Any other refusal gives null. */
export function useCodeErrorMessage({ refusal, errorMessage }: ServerAction<never>): string | null {
  const { t } = useTranslation();
  if (
    !hasErrorCode(
      refusal,
      'verification_code_invalid',
      'verification_code_expired',
      'too_many_attempts',
    )
  ) {
    return null;
  }

  // `resetPassword` reports every unusable code as invalid, with the cause in `details`.
  const { reason, attemptsRemaining } = refusal.details;
  if (reason === 'verification_code_expired') return t(`errors.byCode.${reason}`);
  return attemptsRemaining === 0 ? t('errors.byCode.too_many_attempts') : errorMessage;
}
