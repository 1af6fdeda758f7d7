import { execa } from 'execa';
import isPortReachable from 'is-port-reachable';
import which from 'which';

import { EMULATOR_HOST } from '@/dev/emulatorSettings';

export async function assertEmulatorPrerequisites(): Promise<void> {
  // macOS has a `java` command even when no runtime is installed, so it has to be run.
  const javaResult = await execa('java', ['-version'], { reject: false });
  if (javaResult.failed) {
    throw new Error('Java was not found. Install Java 17 or later for the Firestore emulator.');
  }
  if (!(await which('firebase', { nothrow: true }))) {
    throw new Error('The Firebase CLI was not found. Run: npm install -g firebase-tools@14.27.0');
  }
}

export function isPortInUse(port: number): Promise<boolean> {
  return isPortReachable(port, { host: EMULATOR_HOST });
}

/** Throws for the first busy port in `ports`, which maps a server's name to its port. */
export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}
