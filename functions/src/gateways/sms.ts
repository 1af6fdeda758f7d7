import { postSignedRequest, type ProviderEndpoint } from './signedHttpClient';

interface SmsMessage {
  /** The same for every attempt, so that the provider sends the message once. */
  messageId: string;
  /** An E.164 phone number. */
  to: string;
  body: string;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}

export function createHttpSmsGateway(endpoint: ProviderEndpoint): SmsGateway {
  return {
    async sendSms({ messageId, to, body }) {
      await postSignedRequest(endpoint, { messageId, type: 'sms.send', data: { to, body } });
    },
  };
}
