import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/common/useFormatters';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A field for dollars, with the symbol before the amount in English and after it in French. */
export function FormAmountField<Values extends FieldValues, Output = Values>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const symbolProps = useFormatters().language === 'fr' ? { suffix: '$' } : { prefix: '$' };

  return <FormTextField autoComplete="off" inputMode="decimal" {...symbolProps} {...props} />;
}
