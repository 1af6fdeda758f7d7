import { z } from 'zod/v3';
import { contactSchema } from '@/domain/contact';
import {
  idempotentRequestSchema,
  type CallableContracts,
  type EmptyResponse,
} from '@/domain/contract';
import { positiveAmountSchema } from '@/domain/money';
import { uuidSchema } from '@/domain/text';
import { checkAnswerNotInQuestion, eTransferFieldsSchema, noteSchema } from './fields';

export const transferContracts = {
  findMember: { access: 'member', request: z.object({ contact: contactSchema }) },
  memberTransfer: {
    access: 'member',
    request: idempotentRequestSchema.extend({
      recipientMemberId: uuidSchema,
      amountCents: positiveAmountSchema,
      note: noteSchema.nullish(),
      /** The contact that the sender looked up, kept to label a recent recipient. */
      recipientContact: contactSchema.nullish(),
    }),
  },
  eTransfer: {
    access: 'member',
    request: idempotentRequestSchema
      .merge(eTransferFieldsSchema)
      .superRefine(checkAnswerNotInQuestion),
  },
  cancelETransfer: {
    access: 'member',
    request: idempotentRequestSchema.extend({ transferId: uuidSchema }),
  },
} satisfies CallableContracts;

export interface TransferResponses {
  findMember: { memberId: string; displayName: string };
  memberTransfer: { transferId: string; balanceCents: number; feeCents: number };
  eTransfer: { transferId: string; balanceCents: number };
  /** The cancellation is only requested. Its outcome appears on the transfer document. */
  cancelETransfer: EmptyResponse;
}
