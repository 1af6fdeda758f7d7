import type { z } from 'zod/v3';
import { uuidSchema } from '@/domain/text';
import type { WebhookEndpoint } from '../definitions';
import { providerReportSchema } from '../gateways/eTransfer';
import { runWebhookTransaction } from '../webhooks/runWebhookTransaction';
import { applyProviderReport } from './applyProviderReport';

const eventSchema = providerReportSchema.extend({ transferId: uuidSchema });

/** Answers with the status of the transfer, which differs from that of an outdated or conflicting event. */
export const handleETransferEvent: WebhookEndpoint<z.infer<typeof eventSchema>> = {
  getSecret: (settings) => settings.eTransferWebhookSecret,
  eventSchema,
  handleEvent: (dependencies, eventId, { transferId, ...report }) =>
    runWebhookTransaction(
      dependencies,
      { provider: 'eTransfer', eventId },
      async (transaction) => ({
        status: await applyProviderReport(dependencies, transaction, transferId, report),
      }),
    ),
};
