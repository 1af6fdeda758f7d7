import { z } from 'zod/v3';
import { isEmailContact } from '@/domain/contact';
import type { OutboxTask } from '../definitions';
import type { Dependencies } from '../dependencies';
import { invitations, isInvitationExpired } from './invitation';

const messageSchema = z.object({
  messageId: z.string(),
  to: z.string(),
  subject: z.string(),
  body: z.string(),
});
type Message = z.infer<typeof messageSchema>;

/** Sends an email or a text message, whichever the normalized contact `to` receives. */
export function sendMessage(
  { email, sms }: Dependencies,
  { messageId, to, subject, body }: Message,
): Promise<void> {
  return isEmailContact(to)
    ? email.sendEmail({ to, subject, body })
    : sms.sendSms({ messageId, to, body });
}

/** The payload is stored in clear until it is delivered, so it must not hold a one-time code. */
export const messageTask: OutboxTask<Message> = {
  kind: 'sendMessage',
  payloadSchema: messageSchema,
  deliver: sendMessage,
};

/** `messageId` is the invitation's ID. The message is deleted unsent once the invitation has expired. */
export const invitationTask: OutboxTask<Message> = {
  kind: 'sendInvitation',
  payloadSchema: messageSchema,
  async deliver(dependencies, message) {
    const invitation = await dependencies.database.getDocument(invitations, message.messageId);
    if (isInvitationExpired(invitation, dependencies.clock.getCurrentTime())) return;
    await sendMessage(dependencies, message);
  },
};
