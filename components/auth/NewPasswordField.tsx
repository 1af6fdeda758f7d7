import type { ComponentProps, ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/auth/password';

const lengthLimits = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };

export function NewPasswordField<Values extends FieldValues>(
  fieldProps: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const password: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const lengthError = password.length > MAX_PASSWORD_LENGTH ? 'tooLong' : 'tooShort';

  return (
    <FormTextField
      isPassword
      label={t('auth.newPassword.label')}
      hint={t('auth.newPassword.hint', lengthLimits)}
      invalidMessage={t(`auth.newPassword.${lengthError}`, lengthLimits)}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
