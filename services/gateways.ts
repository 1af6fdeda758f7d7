import type { AppConfig } from '@/constants/config';
import type { Biometrics } from './device/biometrics';
import type { CrashReporter } from './device/crashReporter';
import type { DatePicker } from './device/datePicker';
import type { FileSharing } from './device/fileSharing';
import type { LocationGateway } from './device/location';
import type { NotificationPresenter } from './device/notificationPresenter';
import type { QrScanner } from './device/qrScanner';
import type { WalletProvisioning } from './device/walletProvisioning';
import type { FirebaseClient } from './firebase/client';
import type { PushGateway } from './firebase/push';

/** Everything outside the app that an entry point hands in. */
export interface AppGateways {
  config: AppConfig;
  firebase: FirebaseClient;
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  fileSharing: FileSharing;
  location: LocationGateway;
  notificationPresenter: NotificationPresenter;
  push: PushGateway;
  qrScanner: QrScanner;
  walletProvisioning: WalletProvisioning;
}
