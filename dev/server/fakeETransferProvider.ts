import { formatCents } from '@/domain/money';
import type { ETransferGateway } from '@/functions/src/gateways/eTransfer';
import type { Print } from './terminal';

/** Accepts every transfer and every cancellation. `npm run simulate` supplies the other outcomes. */
export function createFakeETransferProvider(print: Print): ETransferGateway {
  return {
    async sendTransfer({ transferId, amountCents, contact }) {
      print(`e-Transfer ${transferId}: ${formatCents(amountCents, 'en')} sent to ${contact}`);
      return { status: 'sent' };
    },
    async cancelTransfer(transferId) {
      print(`e-Transfer ${transferId}: cancelled`);
      return { status: 'cancelled' };
    },
  };
}
