export const DEV_PROJECT_ID = 'demo-sunup';
export const EMULATOR_HOST = '127.0.0.1';

export const emulatorPorts = { auth: 9099, firestore: 8080, functions: 5001 };

/** Points firebase-admin at the emulators and stops it from probing the cloud metadata server. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${emulatorPorts.auth}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${emulatorPorts.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
