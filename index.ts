import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { appConfigSchema } from '@/constants/config';
import { registerApp } from '@/providers/registerApp';
import { expoGateways } from '@/services/device/expoGateways';
import { expoSecureStorage } from '@/services/device/secureStorage';
import { unavailableWalletProvisioning } from '@/services/device/walletProvisioning';
import { createAuthStorage } from '@/services/firebase/authStorage';
import { createFirebaseClient } from '@/services/firebase/client';

const config = appConfigSchema.parse(Constants.expoConfig?.extra);
const persistence = getReactNativePersistence(createAuthStorage(expoSecureStorage));

registerApp({
  config,
  firebase: createFirebaseClient(initializeApp(config.firebase), persistence),
  ...expoGateways,
  walletProvisioning: unavailableWalletProvisioning,
});
