import { emulatorPorts } from '@/dev/emulatorSettings';
import { isPortInUse } from '@/dev/runner/prerequisites';

/** Fails at once where the Admin SDK would retry its connection for minutes. */
export async function assertEmulatorsRunning(): Promise<void> {
  if (!(await isPortInUse(emulatorPorts.firestore))) {
    throw new Error('The emulators are not running. Start them with: npm run dev');
  }
}
