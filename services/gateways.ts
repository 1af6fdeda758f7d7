import type { AppConfig } from '@/constants/config';
import type { Biometrics } from './device/biometrics';
import type { FileSharing } from './device/fileSharing';
import type { LocationGateway } from './device/location';
import type { QrScanner } from './device/qrScanner';
import type { WalletProvisioning } from './device/walletProvisioning';
import type { FirebaseClient } from './firebase/client';

/** Everything outside the app that an entry point hands in. */
export interface AppGateways {
  config: AppConfig;
  firebase: FirebaseClient;
  biometrics: Biometrics;
  fileSharing: FileSharing;
  location: LocationGateway;
  qrScanner: QrScanner;
  walletProvisioning: WalletProvisioning;
}
