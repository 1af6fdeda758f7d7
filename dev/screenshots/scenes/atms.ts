import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

const MONT_LAURIER = { lat: 46.55, lng: -75.5 };
const PARIS = { lat: 48.86, lng: 2.35 };

async function openAtms(page, language) {
  await signIn(page, await createTestMember(sharedServer, { language }));
  await page.goto('/atms');
}

// These scenes list the ATMs of the seed.
export const scenes: Scenes = {
  async nearMe({ page, t, language, capture }) {
    async function moveDevice(position) {
      await page.evaluate(`fakeDevice.location.position = ${JSON.stringify(position)}`);
      await page.getByRole('button', { name: t('atms.refreshPosition') }).click();
    }

    await openAtms(page, language);
    await page.getByText(t('atms.prompt.undetermined.title')).waitFor();
    await capture('atms-intro');

    const releaseFirestore = await delayFirestore(page);
    await page.getByRole('button', { name: t('atms.prompt.undetermined.action') }).click();
    await capture('atms-loading');
    await releaseFirestore();
    await page.getByText(t('atms.nearestFirst')).waitFor();
    await capture('atms-near-me');

    await moveDevice(MONT_LAURIER);
    await page.getByText(t('atms.farAway')).waitFor();
    await capture('atms-far-away');

    await moveDevice(PARIS);
    await page.getByText(t('atms.empty.title')).waitFor();
    await capture('atms-empty');

    await moveDevice(null);
    await page.getByText(t('atms.prompt.unavailable.title')).waitFor();
    await capture('atms-no-position');
  },

  async byCity({ page, t, language, capture }) {
    await configureFakeDevice(page, { location: { permission: 'blocked' } });
    await openAtms(page, language);
    await page.getByText(t('atms.prompt.denied.title')).waitFor();
    await capture('atms-denied');

    await page.getByRole('searchbox').fill('atlantis');
    await capture('atms-no-city');
    await page.getByRole('searchbox').fill('mont');
    await capture('atms-cities');

    await page.keyboard.press('Enter');
    await page.getByText(t('atms.nearestFirst')).waitFor();
    await capture('atms-city');

    await disconnectNetwork(page);
    await page.getByText(t('atms.savedResults')).waitFor();
    await capture('atms-offline');
  },
};
