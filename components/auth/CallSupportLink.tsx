import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupportPhone } from '@/hooks/support/useSupportPhone';
import { QuestionLink } from './QuestionLink';

/** Dials support, for a worker who is signed out and cannot reach Help. */
export function CallSupportLink({ question }: { question: string }): ReactElement {
  const { t } = useTranslation();
  const { callSupport } = useSupportPhone();

  return <QuestionLink question={question} label={t('auth.callSupport')} onPress={callSupport} />;
}
