import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { emulatorPorts } from '@/dev/emulatorSettings';
import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/client';

interface EmulatorAddress {
  host: string;
  ports?: typeof emulatorPorts;
}

export function createEmulatorClient(
  app: FirebaseApp,
  persistence: Persistence,
  { host, ports = emulatorPorts }: EmulatorAddress,
): FirebaseClient {
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
