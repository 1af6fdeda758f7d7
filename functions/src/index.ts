import { initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createDependencies, type Dependencies } from './dependencies';
import { createHttpCardIssuerGateway } from './gateways/cardIssuer';
import { systemClock } from './gateways/clock';
import { createSmtpEmailGateway } from './gateways/email';
import { createHttpETransferGateway } from './gateways/eTransfer';
import { createHttpSmsGateway } from './gateways/sms';

const secrets = {
  hash: defineSecret('HASH_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
  sms: defineSecret('SMS_SECRET'),
  cardIssuer: defineSecret('CARD_ISSUER_SECRET'),
  eTransfer: defineSecret('ETRANSFER_SECRET'),
};

const emailFrom = defineString('EMAIL_FROM');
const supportEmail = defineString('SUPPORT_EMAIL');
const smsUrl = defineString('SMS_URL');
const cardIssuerUrl = defineString('CARD_ISSUER_URL');
const eTransferUrl = defineString('ETRANSFER_URL');

function loadDependencies(): Dependencies {
  const gateways = {
    clock: systemClock,
    logger,
    email: createSmtpEmailGateway({ url: secrets.smtpUrl.value(), from: emailFrom.value() }),
    sms: createHttpSmsGateway({ url: smsUrl.value(), secret: secrets.sms.value() }),
    cardIssuer: createHttpCardIssuerGateway({
      url: cardIssuerUrl.value(),
      secret: secrets.cardIssuer.value(),
    }),
    eTransfer: createHttpETransferGateway({
      url: eTransferUrl.value(),
      secret: secrets.eTransfer.value(),
    }),
  };
  return createDependencies(initializeApp(), gateways, {
    hashSecret: secrets.hash.value(),
    cardIssuerWebhookSecret: secrets.cardIssuer.value(),
    eTransferWebhookSecret: secrets.eTransfer.value(),
    supportEmail: supportEmail.value(),
  });
}

export = createFunctions(loadDependencies, Object.values(secrets));
