import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common';
import { MAX_EMAIL_BODY_LENGTH, MAX_EMAIL_SUBJECT_LENGTH } from '@/domain/support/fields';
import type { EmailDraft } from '@/stores/supportStore';

const SUBJECT_COUNTER_START_LENGTH = MAX_EMAIL_SUBJECT_LENGTH * 0.8;

interface EmailFieldsProps {
  control: Control<EmailDraft>;
  /** Null for a member who signed up with a mobile number. */
  accountEmail: string | null;
  isEditable: boolean;
  onFocusField: (name: keyof EmailDraft) => void;
}

export function EmailFields({
  control,
  accountEmail,
  isEditable,
  onFocusField,
}: EmailFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'subject' });
  const subjectCounter = t('common.characterCount', {
    length,
    maxLength: MAX_EMAIL_SUBJECT_LENGTH,
  });

  return (
    <>
      {!accountEmail && (
        <FormTextField
          control={control}
          name="replyToEmail"
          label={t('support.email.replyToLabel')}
          hint={t('support.email.replyToHint')}
          invalidMessage={t('support.email.replyToInvalid')}
          editable={isEditable}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => onFocusField('subject')}
        />
      )}
      <FormTextField
        control={control}
        name="subject"
        label={t('support.email.subjectLabel')}
        hint={length >= SUBJECT_COUNTER_START_LENGTH ? subjectCounter : undefined}
        invalidMessage={t('support.email.subjectInvalid')}
        editable={isEditable}
        maxLength={MAX_EMAIL_SUBJECT_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => onFocusField('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('support.email.bodyLabel')}
        placeholder={t('support.email.bodyPlaceholder')}
        hint={accountEmail ? t('support.email.replyToAccount', { email: accountEmail }) : undefined}
        invalidMessage={t('support.email.bodyInvalid')}
        editable={isEditable}
        maxLength={MAX_EMAIL_BODY_LENGTH}
        multiline
      />
    </>
  );
}
