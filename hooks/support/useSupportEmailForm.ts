import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod/v3';
import type { ResponseOf } from '@/domain/api';
import { emailContactSchema } from '@/domain/contact';
import { supportEmailFieldsSchema } from '@/domain/support/fields';
import { createFormResolver } from '@/hooks/requests/createFormResolver';
import { useIdempotentCall, type IdempotentCall } from '@/hooks/requests/useIdempotentCall';
import { clearEmailDraft, useSupportStore, type EmailDraft } from '@/stores/supportStore';

interface SupportEmailForm {
  control: Control<EmailDraft>;
  focusField: (name: keyof EmailDraft) => void;
  sendEmail: IdempotentCall<'sendSupportEmail'>;
  submitForm: () => void;
  /** Set from a successful send until `startNewEmail`. */
  receipt: ResponseOf<'sendSupportEmail'> | null;
  startNewEmail: () => void;
}

/** The draft is kept until the server has the email. Without `hasAccountEmail`, a reply address is required. */
export function useSupportEmailForm(hasAccountEmail: boolean): SupportEmailForm {
  const [receipt, setReceipt] = useState<SupportEmailForm['receipt']>(null);
  const { control, handleSubmit, getValues, reset, setFocus, subscribe } = useForm<EmailDraft>({
    resolver: createFormResolver(
      supportEmailFieldsSchema.extend({
        replyToEmail: hasAccountEmail ? z.string() : emailContactSchema,
      }),
    ),
    defaultValues: useSupportStore.getState().emailDraft,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useSupportStore.setState({ emailDraft: { ...values } }),
      }),
    [subscribe],
  );

  // The stored draft differs from the form only after `clearEmailDraft`.
  useEffect(
    () =>
      useSupportStore.subscribe(({ emailDraft }) => {
        if (emailDraft.body !== getValues('body')) reset(emailDraft);
      }),
    [getValues, reset],
  );

  const sendEmail = useIdempotentCall('sendSupportEmail', {
    onSuccess(response) {
      setReceipt(response);
      clearEmailDraft();
    },
  });

  return {
    control,
    focusField: setFocus,
    sendEmail,
    receipt,
    submitForm: handleSubmit((fields) =>
      sendEmail.submit({ request: { ...fields, replyToEmail: fields.replyToEmail || null } }),
    ),
    startNewEmail() {
      sendEmail.reset();
      setReceipt(null);
    },
  };
}
