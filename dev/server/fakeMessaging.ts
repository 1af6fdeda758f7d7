import type { Firestore } from 'firebase-admin/firestore';
import type { EmailGateway } from '@/functions/src/gateways/email';
import type { SmsGateway } from '@/functions/src/gateways/sms';
import type { Print } from './terminal';

/** Prints each email and text message, and records it in `devMessages`. */
export function createFakeMessaging(firestore: Firestore, print: Print): EmailGateway & SmsGateway {
  async function recordMessage(
    channel: 'email' | 'sms',
    message: { to: string; body: string },
  ): Promise<void> {
    await firestore.collection('devMessages').add({ channel, ...message, createdAt: new Date() });
    print(`${channel === 'sms' ? 'Text message' : 'Email'} to ${message.to}:\n${message.body}`);
  }

  return {
    sendEmail: (message) => recordMessage('email', message),
    sendSms: (message) => recordMessage('sms', message),
  };
}
