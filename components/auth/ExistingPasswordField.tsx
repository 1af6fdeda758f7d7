import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common';

export function ExistingPasswordField<Values extends FieldValues>({
  label,
  ...fieldProps
}: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'> & { label?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      isPassword
      label={label ?? t('auth.signIn.passwordLabel')}
      invalidMessage={t('auth.signIn.passwordMissing')}
      {...fieldProps}
    />
  );
}
