import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod/v3';
import { createFormResolver } from './createFormResolver';
import type { ServerAction } from './useServerAction';

export interface ActionForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  action: ServerAction<Values>;
  submitForm: () => void;
}

/** A form that submits its values to `action` once `schema` accepts them. */
export function useActionForm<Values extends FieldValues>(
  schema: ZodType<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  action: ServerAction<NoInfer<Values>>,
): ActionForm<Values> {
  const form = useForm<Values>({ resolver: createFormResolver(schema), defaultValues });
  return { form, action, submitForm: form.handleSubmit(action.submit) };
}
