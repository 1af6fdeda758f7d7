import { geohashForLocation } from 'geofire-common';
import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { atms } from '@/domain/atms/atm';
import { importTestAtms } from '@/tests/fixtures/atms';
import { runWithInvalidDocument } from '@/tests/fixtures/invalidDocuments';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

// Far from the ATMs of the seed, so the lists are the same on empty and on seeded emulators.
const RIMOUSKI = { lat: 48.451, lng: -68.527 };
const AMQUI = { lat: 48.46, lng: -67.43 };
const PARIS = { lat: 48.86, lng: 2.35 };
const TOKYO = { lat: 35.68, lng: 139.69 };

const atmRows = [
  ['Gare centrale', '57 rue de la Gare', 48.4495, -68.5255],
  ['Marché Northfield', '120 rue Principale', 48.454, -68.521],
  ['Pharmacie du Cèdre', '357 avenue du Parc', 48.444, -68.534],
  ['Cinémas Marquee', '138 place du Marché', 48.439, -68.515],
  ['Dépanneur du Phare', '905 rue du Fleuve', 48.436, -68.553],
  ['Kiosque du Vieux-Port', '333 rue du Port', 48.476, -68.51],
  ['Station Trailhead', '540 boulevard des Érables', 48.418, -68.59],
].map(([name, address, lat, lng]) => ({
  externalId: `screenshot ${name}`,
  city: 'Rimouski',
  name,
  address,
  lat,
  lng,
}));

async function openAtms(page, language, permission) {
  await importTestAtms(sharedServer, atmRows);
  await configureFakeDevice(page, { location: { permission, position: RIMOUSKI } });
  await signIn(page, await createTestMember(sharedServer, { language }));
  await page.goto('/atms');
}

export const scenes: Scenes = {
  async nearMe({ page, t, language, capture }) {
    async function moveDevice(position) {
      await page.evaluate(`fakeDevice.location.position = ${JSON.stringify(position)}`);
      await page.getByRole('button', { name: t('atms.refreshPosition') }).click();
    }

    await openAtms(page, language, 'undetermined');
    await page.getByText(t('atms.prompt.undetermined.title')).waitFor();
    await capture('atms-intro');

    const releaseFirestore = await delayFirestore(page);
    await page.getByRole('button', { name: t('atms.prompt.undetermined.action') }).click();
    await capture('atms-loading');
    await releaseFirestore();
    await page.getByText(t('atms.nearestFirst')).waitFor();
    await capture('atms-near-me');

    await moveDevice(AMQUI);
    await page.getByText(t('atms.farAway')).waitFor();
    await capture('atms-far-away');

    await moveDevice(PARIS);
    await page.getByText(t('atms.empty.title')).waitFor();
    await capture('atms-empty');

    const geohash = geohashForLocation([TOKYO.lat, TOKYO.lng]);
    await runWithInvalidDocument(atms, { geohash }, async () => {
      await moveDevice(TOKYO);
      await page.getByText(t('common.loadFailedTitle')).last().waitFor();
      await capture('atms-error');
    });

    await moveDevice(null);
    await page.getByText(t('atms.prompt.unavailable.title')).waitFor();
    await capture('atms-no-position');
  },

  async byCity({ page, t, language, capture }) {
    await openAtms(page, language, 'blocked');
    await page.getByText(t('atms.prompt.denied.title')).waitFor();
    await capture('atms-denied');

    await page.getByRole('searchbox').fill('atlantis');
    await capture('atms-no-city');
    await page.getByRole('searchbox').fill('mont');
    await capture('atms-cities');

    await page.getByRole('searchbox').fill('rimouski');
    await page.keyboard.press('Enter');
    await page.getByText(t('atms.nearestFirst')).waitFor();
    await capture('atms-city');

    await disconnectNetwork(page);
    await page.getByText(t('atms.savedResults')).waitFor();
    await capture('atms-offline');
  },
};
