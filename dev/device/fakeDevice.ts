import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeQrScanner, type FakeQrScanner } from './fakeQrScanner';
import {
  createFakeWalletProvisioning,
  type FakeWalletProvisioning,
} from './fakeWalletProvisioning';

export interface FakeDevice {
  biometrics: FakeBiometrics;
  fileSharing: FakeFileSharing;
  location: FakeLocation;
  qrScanner: FakeQrScanner;
  walletProvisioning: FakeWalletProvisioning;
}

/** Initial field values, or replacement methods, for each fake. */
export type FakeDeviceSettings = { [Name in keyof FakeDevice]?: Partial<FakeDevice[Name]> };

/** Returns the fake hardware of tests and the browser preview. Its fields can be changed at any time. */
export function createFakeDevice(settings: FakeDeviceSettings = {}): FakeDevice {
  return {
    biometrics: createFakeBiometrics(settings.biometrics),
    fileSharing: createFakeFileSharing(settings.fileSharing),
    location: createFakeLocation(settings.location),
    qrScanner: createFakeQrScanner(settings.qrScanner),
    walletProvisioning: createFakeWalletProvisioning(settings.walletProvisioning),
  };
}
