import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { appConfigSchema } from '@/constants/config';
import { registerApp } from '@/providers/registerApp';
import { startBugsnagReporter } from '@/services/device/bugsnagReporter';
import { expoGateways } from '@/services/device/expoGateways';
import { disableReachabilityProbe } from '@/services/device/network';
import { createNotifeePresenter } from '@/services/device/notifeePresenter';
import { expoSecureStorage } from '@/services/device/secureStorage';
import { unavailableWalletProvisioning } from '@/services/device/walletProvisioning';
import { createAuthStorage } from '@/services/firebase/authStorage';
import { createFirebaseClient } from '@/services/firebase/client';
import { createFirestorePush } from '@/services/firebase/push';

disableReachabilityProbe();

const config = appConfigSchema.parse(Constants.expoConfig?.extra);
const crashReporter = startBugsnagReporter(config.bugsnag);
const notificationPresenter = createNotifeePresenter();
const persistence = getReactNativePersistence(createAuthStorage(expoSecureStorage));

registerApp({
  config,
  firebase: createFirebaseClient(initializeApp(config.firebase), persistence),
  ...expoGateways,
  crashReporter,
  notificationPresenter,
  push: createFirestorePush(notificationPresenter),
  walletProvisioning: unavailableWalletProvisioning,
});
