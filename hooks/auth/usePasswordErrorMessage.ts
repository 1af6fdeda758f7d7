import { useTranslation } from 'react-i18next';
import type { ServerAction } from '@/hooks/requests/useServerAction';

/** Explains why the signed-in member's password was refused. Any other refusal gives null. */
export function usePasswordErrorMessage({ refusal }: ServerAction<never>): string | null {
  const { t } = useTranslation();
  if (refusal?.errorCode === 'credentials_invalid') return t('security.passwordPrompt.incorrect');
  return refusal?.errorCode === 'rate_limited' ? t('auth.signIn.tooManyAttempts') : null;
}
