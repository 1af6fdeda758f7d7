import { initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { startProgram } from '@/cli/startProgram';
import { createEmulatorClient } from '@/dev/device/emulatorClient';
import { devFirebaseOptions, EMULATOR_HOST } from './emulatorSettings';
import { TEST_PASSWORD, testStaffEmails } from './testLogins';

void startProgram((role) => {
  const app = initializeApp(devFirebaseOptions);
  return {
    ...createEmulatorClient(app, inMemoryPersistence, { host: EMULATOR_HOST }),
    email: process.env.SUNUP_EMAIL ?? testStaffEmails[role],
    password: process.env.SUNUP_PASSWORD ?? TEST_PASSWORD,
  };
});
