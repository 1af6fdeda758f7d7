import { z } from 'zod/v3';
import { postSignedRequest, type ProviderEndpoint } from './signedHttpClient';

interface ETransferOrder {
  transferId: string;
  senderName: string;
  recipientName: string;
  contact: string;
  amountCents: number;
  securityQuestion: string;
  securityAnswer: string;
}

const sendResultSchema = z.object({
  status: z.enum(['sent', 'failed']),
  reason: z.string().optional(),
});

/** `completed` means that the recipient deposited the transfer before the cancellation arrived. */
const cancelResultSchema = z.object({ status: z.enum(['cancelled', 'completed']) });

/** Both calls are idempotent by transfer ID. A thrown error is an unknown outcome, not a rejection. */
export interface ETransferGateway {
  sendTransfer(order: ETransferOrder): Promise<z.infer<typeof sendResultSchema>>;
  cancelTransfer(transferId: string): Promise<z.infer<typeof cancelResultSchema>>;
}

export function createHttpETransferGateway(endpoint: ProviderEndpoint): ETransferGateway {
  return {
    async sendTransfer(order) {
      const response = await postSignedRequest(endpoint, {
        messageId: `send-${order.transferId}`,
        type: 'etransfer.send',
        data: order,
      });
      return sendResultSchema.parse(await response.json());
    },
    async cancelTransfer(transferId) {
      const response = await postSignedRequest(endpoint, {
        messageId: `cancel-${transferId}`,
        type: 'etransfer.cancel',
        data: { transferId },
      });
      return cancelResultSchema.parse(await response.json());
    },
  };
}
