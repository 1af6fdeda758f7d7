import { z } from 'zod/v3';
import { isEmailContact } from '@/domain/contact';
import type { OutboxTask } from '../definitions';
import type { Dependencies } from '../dependencies';

const messageSchema = z.object({ to: z.string(), subject: z.string(), body: z.string() });
type Message = z.infer<typeof messageSchema>;

/** Sends an email or a text message, whichever the normalized contact `to` receives. */
export function sendMessage(
  { email, sms }: Dependencies,
  { to, subject, body }: Message,
): Promise<void> {
  return isEmailContact(to) ? email.sendEmail({ to, subject, body }) : sms.sendSms({ to, body });
}

/** The payload is stored in clear until it is delivered, so it must not hold a one-time code. */
export const messageTask: OutboxTask<Message> = {
  kind: 'message.send',
  payloadSchema: messageSchema,
  deliver: sendMessage,
};
