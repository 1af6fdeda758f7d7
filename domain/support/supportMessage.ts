import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';

const supportMessageSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  fromAgent: z.boolean(),
  body: z.string(),
  sentAt: timestampSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

/** A member creates their own messages directly. Only the server writes one with `fromAgent`. */
export const supportMessages = defineCollection('supportMessages', supportMessageSchema);
