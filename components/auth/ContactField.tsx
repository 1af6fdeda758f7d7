import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common';

/** The field for the mobile number or email with which a member signs in. */
export function ContactField<Values extends FieldValues>(
  fieldProps: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.signIn.contactLabel')}
      invalidMessage={t('auth.signIn.contactInvalid')}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      inputMode="email"
      {...fieldProps}
    />
  );
}
