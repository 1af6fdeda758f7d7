import { disconnectNetwork } from '@/dev/browser/network';
import { listConsoleProblems } from '@/dev/browser/previewPage';
import { waitForSavedHome } from '@/dev/browser/savedCache';
import { signIn } from '@/dev/browser/signIn';
import { createTestMember } from '@/tests/fixtures/members';
import { recordShift } from '@/tests/fixtures/pay';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { creditWallet } from '@/tests/fixtures/wallets';
import { openPreview } from './support/openPreview';

/** Opens Home with a $50 tip and $100 of available pay, disconnects from the emulators and reloads. */
async function reloadHomeOffline() {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  await recordShift(sharedServer, member);
  const page = await openPreview('about:blank');
  await signIn(page, member);
  await waitForSavedHome(page);

  const reconnect = await disconnectNetwork(page);
  await page.reload();
  await page.getByText('You’re offline · Last updated').waitFor();
  return { page, member, reconnect };
}

function getSendButton(page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

test('a reload without a network shows the saved Home with Send disabled', async () => {
  const { page } = await reloadHomeOffline();

  const lines = (await page.locator('body').innerText()).split('\n');

  expect(lines).toEqual(expect.arrayContaining(['$50.00', '$100.00', '+$50.00']));
  expect(await getSendButton(page).isDisabled()).toBe(true);
  expect(await listConsoleProblems(page)).toEqual([]);
});

test('an app that started offline updates when the network returns', async () => {
  const { page, member, reconnect } = await reloadHomeOffline();
  await creditWallet(sharedServer, member, 3_500);

  await reconnect();

  await page.getByLabel('Wallet balance, $85.00').waitFor();
  await page.getByText('You’re offline').waitFor({ state: 'detached' });
  expect(await getSendButton(page).isEnabled()).toBe(true);
});
