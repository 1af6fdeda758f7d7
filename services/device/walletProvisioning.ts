export type ProvisioningResult = 'added' | 'cancelled' | 'failed' | 'unavailable';

export interface WalletProvisioning {
  addCard(cardId: string): Promise<ProvisioningResult>;
}

/** In-app provisioning needs the card issuer's SDK. Without it, the app shows the manual steps. */
export const unavailableWalletProvisioning: WalletProvisioning = {
  addCard: async () => 'unavailable',
};
