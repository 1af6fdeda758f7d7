import { useReducer, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  EMPTY_ENTRY,
  getEntryCents,
  reduceAmountEntry,
  type KeypadKey,
} from '@/domain/transfers/amountEntry';
import type { MemberRecipient } from '@/domain/transfers/draft';
import { noteSchema } from '@/domain/transfers/fields';
import { createFormResolver } from '@/hooks/requests/createFormResolver';
import { useAmountFeedback, type AmountFeedback } from './useAmountFeedback';
import type { TransferReview } from './useTransferReview';

const noteFormSchema = z.object({ note: noteSchema });

export interface MemberTransferForm {
  amountEntry: string;
  amountCents: number;
  amountFeedback: AmountFeedback;
  pressKey: (key: KeypadKey) => void;
  note: string;
  noteControl: Control<z.infer<typeof noteFormSchema>>;
  isNoteOpen: boolean;
  setIsNoteOpen: (isOpen: boolean) => void;
  isDirty: boolean;
  submitForm: (recipient: MemberRecipient) => void;
}

/** The amount and the note of a member transfer. */
export function useMemberTransferForm({
  openReview,
  isSubmitted,
}: TransferReview): MemberTransferForm {
  const [amountEntry, pressKey] = useReducer(reduceAmountEntry, EMPTY_ENTRY);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(noteFormSchema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const note = useWatch({ control, name: 'note' }).trim();
  const amountCents = getEntryCents(amountEntry);

  function submitForm(recipient: MemberRecipient): void {
    void handleSubmit(
      () => openReview({ kind: 'member', ...recipient, amountCents, note: note || null }),
      () => setIsNoteOpen(true),
    )();
  }

  return {
    amountEntry,
    amountCents,
    amountFeedback: useAmountFeedback(amountCents, { isSubmitted }),
    pressKey,
    note,
    noteControl: control,
    isNoteOpen,
    setIsNoteOpen,
    isDirty: amountCents > 0 || note !== '',
    submitForm,
  };
}
