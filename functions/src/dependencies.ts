import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Database } from './database/Database';
import type { CardIssuerGateway } from './gateways/cardIssuer';
import type { Clock } from './gateways/clock';
import type { EmailGateway } from './gateways/email';
import type { ETransferGateway } from './gateways/eTransfer';
import type { Logger } from './gateways/logger';
import type { SmsGateway } from './gateways/sms';

export interface ServerGateways {
  clock: Clock;
  logger: Logger;
  email: EmailGateway;
  sms: SmsGateway;
  cardIssuer: CardIssuerGateway;
  eTransfer: ETransferGateway;
}

export interface ServerSettings {
  /** HMAC key for request hashes, one-time codes and activation codes. */
  hashSecret: string;
  cardIssuerWebhookSecret: string;
  eTransferWebhookSecret: string;
  /** The inbox that receives members' support emails. */
  supportEmail: string;
}

/** The first parameter of every handler and job. */
export interface Dependencies extends ServerGateways {
  auth: Auth;
  database: Database;
  settings: ServerSettings;
}

/** Call once per `app`: Firestore accepts its settings only before first use. */
export function createDependencies(
  app: App,
  gateways: ServerGateways,
  settings: ServerSettings,
): Dependencies {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    ...gateways,
    settings,
    auth: getAuth(app),
    database: new Database(firestore, gateways.clock),
  };
}
