import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { formatContact } from '@/domain/contact';
import { parseAmountToCents } from '@/domain/money';
import {
  createETransferFormSchema,
  type ETransferFields,
  type ETransferFormValues,
} from '@/domain/transfers/eTransferForm';
import type { RemainingLimits } from '@/domain/transfers/limits';
import type { RecentRecipient } from '@/domain/transfers/recentRecipients';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { createFormResolver } from '@/hooks/requests/createFormResolver';
import { useAmountFeedback, type AmountFeedback } from './useAmountFeedback';
import { useRecentRecipients, useRemainingLimits } from './useTransferData';
import type { TransferReview } from './useTransferReview';

const defaultValues: ETransferFormValues = {
  recipientName: '',
  contact: '',
  amountCents: '',
  securityQuestion: '',
  securityAnswer: '',
};

export interface ETransferForm {
  form: UseFormReturn<ETransferFormValues, unknown, ETransferFields>;
  limits: QueryResult<RemainingLimits>;
  recentRecipients: RecentRecipient[];
  amountFeedback: AmountFeedback;
  isDirty: boolean;
  selectRecipient: (recipient: RecentRecipient) => void;
  submitForm: () => void;
}

export function useETransferForm({ openReview, isSubmitted }: TransferReview): ETransferForm {
  const { language } = useFormatters();
  const form = useForm({
    resolver: createFormResolver(createETransferFormSchema(language)),
    defaultValues,
    mode: 'onTouched',
  });
  const { control, getValues, setValue, trigger } = form;
  const [amountText, question] = useWatch({ control, name: ['amountCents', 'securityQuestion'] });
  const limits = useRemainingLimits();
  const amountCents = parseAmountToCents(amountText, language) ?? 0;
  const amountFeedback = useAmountFeedback(amountCents, { limits: limits.data, isSubmitted });

  // The validity of the answer depends on the question.
  useEffect(() => {
    if (getValues('securityAnswer')) void trigger('securityAnswer');
  }, [question, getValues, trigger]);

  function selectRecipient({ id, name, securityQuestion = '' }: RecentRecipient): void {
    setValue('recipientName', name, { shouldValidate: true });
    setValue('contact', formatContact(id), { shouldValidate: true });
    // An answer that is already typed belongs to the question that is already there.
    if (!getValues('securityAnswer'))
      setValue('securityQuestion', securityQuestion, { shouldValidate: true });
    form.setFocus('amountCents');
  }

  return {
    form,
    limits,
    recentRecipients: useRecentRecipients('etransfer').data ?? [],
    amountFeedback,
    isDirty: form.formState.isDirty,
    selectRecipient,
    submitForm: form.handleSubmit((fields) => {
      if (amountFeedback.error) form.setFocus('amountCents');
      else openReview({ kind: 'etransfer', ...fields });
    }),
  };
}
