import type { CrashReporter } from '@/services/device/crashReporter';
import type { DatePicker } from '@/services/device/datePicker';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { fakeDatePicker } from './fakeDatePicker';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import {
  createFakeNotificationPresenter,
  type FakeNotificationPresenter,
} from './fakeNotificationPresenter';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeQrScanner, type FakeQrScanner } from './fakeQrScanner';
import {
  createFakeWalletProvisioning,
  type FakeWalletProvisioning,
} from './fakeWalletProvisioning';

export interface FakeDevice {
  biometrics: FakeBiometrics;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  fileSharing: FakeFileSharing;
  location: FakeLocation;
  notificationPresenter: FakeNotificationPresenter;
  push: FakePush;
  qrScanner: FakeQrScanner;
  walletProvisioning: FakeWalletProvisioning;
}

/** Initial field values, or replacement methods, for each fake. */
export type FakeDeviceSettings = { [Name in keyof FakeDevice]?: Partial<FakeDevice[Name]> };

/** Returns the fake hardware of tests and the browser preview. Its fields can be changed at any time. */
export function createFakeDevice(settings: FakeDeviceSettings = {}): FakeDevice {
  const notificationPresenter = createFakeNotificationPresenter(settings.notificationPresenter);
  return {
    biometrics: createFakeBiometrics(settings.biometrics),
    crashReporter: createFakeCrashReporter(settings.crashReporter),
    datePicker: fakeDatePicker,
    fileSharing: createFakeFileSharing(settings.fileSharing),
    location: createFakeLocation(settings.location),
    notificationPresenter,
    push: createFakePush(notificationPresenter, settings.push),
    qrScanner: createFakeQrScanner(settings.qrScanner),
    walletProvisioning: createFakeWalletProvisioning(settings.walletProvisioning),
  };
}
