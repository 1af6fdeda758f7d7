import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID, emulatorEnvironment } from '@/dev/emulatorSettings';
import {
  createDependencies,
  type Dependencies,
  type ServerGateways,
} from '@/functions/src/dependencies';
import { systemClock } from '@/functions/src/gateways/clock';
import { createFakeCardIssuer } from './fakeCardIssuer';
import { createFakeETransferProvider } from './fakeETransferProvider';
import { createFakeMessaging } from './fakeMessaging';
import { devServerSettings } from './settings';
import { printToTerminal, type Print } from './terminal';

interface DevOptions extends Partial<ServerGateways> {
  projectId?: string;
  /** Receives the output of the fake providers. */
  print?: Print;
}

/** Returns server dependencies that use the emulators and the fake providers. */
export function createDevDependencies({
  projectId = DEV_PROJECT_ID,
  print = printToTerminal,
  ...overrides
}: DevOptions = {}): Dependencies {
  Object.assign(process.env, emulatorEnvironment);
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  const messaging = createFakeMessaging(firestore, print);

  const gateways: ServerGateways = {
    clock: systemClock,
    logger: console,
    email: messaging,
    sms: messaging,
    cardIssuer: createFakeCardIssuer(firestore, print),
    eTransfer: createFakeETransferProvider(print),
    ...overrides,
  };
  return createDependencies(app, gateways, devServerSettings);
}
