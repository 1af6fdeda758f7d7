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

/** The options of a client SDK app that connects to the emulators. */
export const devFirebaseOptions = { apiKey: 'demo-api-key', projectId: DEV_PROJECT_ID };

/** Returns the URL of `projectId` in the administration API of the Firestore emulator. */
export function getEmulatorProjectUrl(projectId: string): string {
  return `http://${emulatorEnvironment.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
}
