import { z } from 'zod/v3';
import type { OutboxTask } from '../definitions';

const payloadSchema = z.object({
  reference: z.string(),
  replyToEmail: z.string(),
  body: z.string(),
});

/** Apart from the validated reply address, no header holds a member's text, not even their name. */
export const supportEmailTask: OutboxTask<z.infer<typeof payloadSchema>> = {
  kind: 'sendSupportEmail',
  payloadSchema,
  deliver: ({ email, settings }, { reference, replyToEmail, body }) =>
    email.sendEmail({
      to: settings.supportEmail,
      replyTo: { name: 'Sunup member', address: replyToEmail },
      subject: `Sunup support request ${reference}`,
      body,
    }),
};
