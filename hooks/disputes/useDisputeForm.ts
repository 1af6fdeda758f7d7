import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';
import { disputeFormSchema } from '@/domain/disputes/api';
import { createFormResolver } from '@/hooks/requests/createFormResolver';
import { useIdempotentCall, type IdempotentCall } from '@/hooks/requests/useIdempotentCall';

export interface DisputeFormState {
  form: UseFormReturn<z.infer<typeof disputeFormSchema>>;
  openDispute: IdempotentCall<'openDispute'>;
  submitForm: () => void;
}

export function useDisputeForm(transactionId: string): DisputeFormState {
  const form = useForm({
    resolver: createFormResolver(disputeFormSchema),
    defaultValues: { details: '' },
  });
  const openDispute = useIdempotentCall('openDispute');
  const submitForm = form.handleSubmit((fields) =>
    openDispute.submit({ request: { ...fields, transactionId } }),
  );

  return { form, openDispute, submitForm };
}
