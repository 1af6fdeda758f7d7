import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

interface EmailMessage {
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
  /** An smtps:// URL with credentials. smtp:// falls back to clear text without ?requireTLS=true. */
  url: string;
  from: string;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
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
      try {
        await transport.sendMail({ from, to, subject, text: body, replyTo });
      } catch (error) {
        // Callers log this error. nodemailer's own quotes the recipient and the server's reply.
        const { code, command, responseCode } = error as SmtpFailure;
        throw new Error(
          `SMTP command ${command} failed with ${code}, reply code ${responseCode ?? 'none'}`,
        );
      }
    },
  };
}
