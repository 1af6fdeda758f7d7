import { z } from 'zod/v3';
import { postSignedRequest, type ProviderEndpoint } from './signedHttpClient';

const MAX_REASON_LENGTH = 1000;

interface ETransferOrder {
  transferId: string;
  senderName: string;
  recipientName: string;
  contact: string;
  amountCents: number;
  securityQuestion: string;
  securityAnswer: string;
}

/** The state of a transfer at the provider, in a response or in a webhook event. */
export const providerReportSchema = z.object({
  status: z.enum(['sent', 'completed', 'cancelled', 'failed']),
  reason: z.string().max(MAX_REASON_LENGTH).nullish(),
});
export type ProviderReport = z.infer<typeof providerReportSchema>;

const finalReportSchema = providerReportSchema.extend({
  status: providerReportSchema.shape.status.exclude(['sent']),
});
export type FinalReport = z.infer<typeof finalReportSchema>;

/** Both calls are idempotent by transfer ID. A thrown error is an unknown outcome, not a rejection. */
export interface ETransferGateway {
  sendTransfer(order: ETransferOrder): Promise<ProviderReport>;
  /** Reports `cancelled`, or the final status that the transfer reached before the request arrived. */
  cancelTransfer(transferId: string): Promise<FinalReport>;
}

export function createHttpETransferGateway(endpoint: ProviderEndpoint): ETransferGateway {
  return {
    async sendTransfer(order) {
      const responseBody = await postSignedRequest(endpoint, {
        messageId: `send-${order.transferId}`,
        type: 'etransfer.send',
        data: order,
      });
      return providerReportSchema.parse(JSON.parse(responseBody));
    },
    async cancelTransfer(transferId) {
      const responseBody = await postSignedRequest(endpoint, {
        messageId: `cancel-${transferId}`,
        type: 'etransfer.cancel',
        data: { transferId },
      });
      return finalReportSchema.parse(JSON.parse(responseBody));
    },
  };
}
