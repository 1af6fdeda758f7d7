import type { ProvisioningResult, WalletProvisioning } from '@/services/device/walletProvisioning';

export interface FakeWalletProvisioning extends WalletProvisioning {
  result: ProvisioningResult;
}

export function createFakeWalletProvisioning(
  settings?: Partial<FakeWalletProvisioning>,
): FakeWalletProvisioning {
  return {
    result: 'added',
    async addCard() {
      return this.result;
    },
    ...settings,
  };
}
