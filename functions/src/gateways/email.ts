import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface EmailMessage {
  to: string;
  subject: string;
  /** Sent as text/plain, so no part of it is interpreted as markup. */
  body: string;
  replyTo?: { name: string; address: string };
}

export interface EmailGateway {
  sendEmail(message: EmailMessage): Promise<void>;
}

interface SmtpSettings {
  /** An smtp:// or smtps:// URL with credentials. */
  url: string;
  from: string;
}

export function createSmtpEmailGateway({ url, from }: SmtpSettings): EmailGateway {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({ to, subject, body, replyTo }) {
      await transport.sendMail({ from, to, subject, text: body, replyTo });
    },
  };
}
