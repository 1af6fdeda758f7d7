import { cardEventSchema } from '@/domain/transactions/cardEvent';
import type { Area } from '../definitions';
import { handleCardIssuerEvent } from './handleCardIssuerEvent';
import { releaseExpiredHolds } from './releaseExpiredHolds';

export const transactionArea = {
  webhooks: {
    handleCardIssuerEvent: {
      // An issuer waits 2 seconds for the answer to an authorization.
      minInstances: 1,
      getSecret: (settings) => settings.cardIssuerWebhookSecret,
      eventSchema: cardEventSchema,
      handleEvent: handleCardIssuerEvent,
    },
  },
  scheduledJobs: {
    releaseExpiredHolds: { schedule: 'every 1 hours', run: releaseExpiredHolds },
  },
} satisfies Area;
