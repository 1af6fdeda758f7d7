import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { PasswordField } from './PasswordField';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The translated sentence for a value that the schema rejects; defaults to the error's own. */
  invalidMessage?: string;
  /** Rewrites the text as it is typed, such as grouping the characters of a code. */
  formatText?: (text: string) => string;
  isPassword?: boolean;
}

/** A field bound to react-hook-form; `error`, such as a server refusal, shows while it is valid. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  invalidMessage,
  formatText,
  isPassword = false,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const Field = isPassword ? PasswordField : TextField;

  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      error={fieldState.error ? (invalidMessage ?? fieldState.error.message) : error}
    />
  );
}
