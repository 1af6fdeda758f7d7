import { randomUUID } from 'node:crypto';
import { postSignedRequest, type ProviderEndpoint } from './signedHttpClient';

interface SmsMessage {
  /** An E.164 phone number. */
  to: string;
  body: string;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}

export function createHttpSmsGateway(endpoint: ProviderEndpoint): SmsGateway {
  return {
    async sendSms(message) {
      await postSignedRequest(endpoint, {
        messageId: randomUUID(),
        type: 'sms.send',
        data: message,
      });
    },
  };
}
