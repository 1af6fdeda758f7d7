import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { appConfigSchema } from '@/constants/config';
import { registerApp } from '@/providers/registerApp';
import { expoGateways } from '@/services/device/expoGateways';
import { disableReachabilityProbe } from '@/services/device/network';
import { expoSecureStorage } from '@/services/device/secureStorage';
import { createAuthStorage } from '@/services/firebase/authStorage';
import { createEmulatorClient } from './device/emulatorClient';
import { createFakeDevice, type FakeDevice, type FakeDeviceSettings } from './device/fakeDevice';
import { emulatePhoneInBrowser } from './device/phoneEmulation';
import { EMULATOR_HOST } from './emulatorSettings';

declare global {
  /** Set by a browser test before the page loads. */
  var fakeDeviceSettings: FakeDeviceSettings | undefined;
  /** Lets a browser test or the developer console operate the fakes. */
  var fakeDevice: FakeDevice;
}

const config = appConfigSchema.parse(Constants.expoConfig?.extra);
const isPhone = Platform.OS !== 'web';
// The emulators run on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? EMULATOR_HOST;
const persistence = isPhone
  ? getReactNativePersistence(createAuthStorage(expoSecureStorage))
  : browserLocalPersistence;

// A person gets alerts as toasts from the start. In a browser test they would cover the header.
const interactiveSettings: FakeDeviceSettings = {
  notificationPresenter: { permission: 'granted' },
};

if (!isPhone) emulatePhoneInBrowser();
disableReachabilityProbe();
globalThis.fakeDevice = createFakeDevice(globalThis.fakeDeviceSettings ?? interactiveSettings);

registerApp({
  config,
  firebase: createEmulatorClient(initializeApp(config.firebase), persistence, { host }),
  ...globalThis.fakeDevice,
  ...(isPhone && expoGateways),
});
