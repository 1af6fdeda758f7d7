import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { contactSchema } from '@/domain/contact';
import type { MemberRecipient } from '@/domain/transfers/draft';
import type { RecentRecipient } from '@/domain/transfers/recentRecipients';
import { useSession } from '@/hooks/auth/useSession';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useActionForm } from '@/hooks/requests/useActionForm';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { findRecipient } from '@/services/firebase/transfers';
import { useRecentRecipients } from './useTransferData';

const lookupSchema = z.object({ contact: contactSchema });
type LookupValues = z.infer<typeof lookupSchema>;

export interface RecipientLookup {
  form: UseFormReturn<LookupValues>;
  search: ServerAction<LookupValues>;
  recentRecipients: QueryResult<RecentRecipient[]>;
  recipient: MemberRecipient | null;
  submitForm: () => void;
  selectRecipient: (recipient: RecentRecipient) => void;
  clearRecipient: () => void;
}

/** Chooses the recipient of a member transfer, by contact or from the recent ones. */
export function useRecipientLookup(): RecipientLookup {
  const { memberId } = useSession();
  const [recipient, setRecipient] = useState<MemberRecipient | null>(null);
  const search = useServerAction(
    (firebase, { contact }: LookupValues) => findRecipient(firebase, memberId, contact),
    // A slow response must not replace a recent recipient who was selected in the meantime.
    { onSuccess: (found) => setRecipient((selected) => selected ?? found) },
  );
  const { form, submitForm } = useActionForm(lookupSchema, { contact: '' }, search);

  // A refusal describes the contact that was submitted, so an edit clears it.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: search.reset }),
    [form, search.reset],
  );

  return {
    form,
    search,
    recentRecipients: useRecentRecipients('member'),
    recipient,
    submitForm,
    selectRecipient: ({ id, name, contact }) =>
      setRecipient({ recipientMemberId: id, recipientName: name, contact }),
    clearRecipient: () => setRecipient(null),
  };
}
