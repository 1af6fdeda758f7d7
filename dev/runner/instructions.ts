import { lanNetwork } from 'lan-network';
import qrcode from 'qrcode-terminal';

import { EMULATOR_HOST } from '@/dev/emulatorSettings';
import { TEST_PASSWORD, testWorkers } from '@/dev/testLogins';

import { METRO_PORT, PREVIEW_URL } from './metro';

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(17)}${value}`);
}

/** Prints the test logins and the ways to open the app. */
export async function printInstructions({ lan }: { lan: boolean }): Promise<void> {
  console.log(`\nTest logins, each with the password ${TEST_PASSWORD}`);
  for (const { displayName, contact } of Object.values(testWorkers)) printRow(displayName, contact);
  console.log('To sign up, use an invitation code from the emails and text messages shown here.');
  console.log('To add a shift, a tip, a purchase or a payday, see `npm run simulate -- --help`.');

  console.log('\nSunup is running. Press Ctrl-C to stop it.');
  printRow('Browser preview', PREVIEW_URL);
  if (lan) {
    const expoGoUrl = `exp://${(await lanNetwork()).address}:${METRO_PORT}`;
    printRow('Phone', `Install Expo Go, then scan this code or open ${expoGoUrl}`);
    qrcode.generate(expoGoUrl, { small: true });
  } else {
    printRow('iOS simulator', `Open exp://${EMULATOR_HOST}:${METRO_PORT} in Expo Go`);
    printRow('Phone', 'Run `npm run dev -- --lan` and scan its code for Expo Go');
  }
}
