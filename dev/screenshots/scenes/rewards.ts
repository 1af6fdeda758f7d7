import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { sampleMerchants } from '@/dev/sampleMerchants';
import { offerRows } from '@/dev/seed/cardData';
import { cashbackTotals } from '@/domain/rewards/cashback';
import { partnerOffers } from '@/domain/rewards/offer';
import { earnCashback, endOffer } from '@/tests/fixtures/cashback';
import { runWithInvalidDocument } from '@/tests/fixtures/invalidDocuments';
import { createTestOffer, saveOfferRows } from '@/tests/fixtures/offers';
import { createCardholder, createPostedPurchase } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

/** Ends every active offer while `action` runs. */
async function runWithoutOffers(action) {
  const offers = sharedServer.database.getCollection(partnerOffers);
  const { docs } = await offers.where('active', '==', true).get();
  try {
    await Promise.all(docs.map(endOffer));
    await action();
  } finally {
    await Promise.all(docs.map(({ ref }) => ref.update({ active: true })));
  }
}

export const scenes: Scenes = {
  async brands({ page, t, language, capture }) {
    // The offers of the seed, so saving them changes nothing on seeded emulators.
    await saveOfferRows(sharedServer, offerRows);
    const member = await createCardholder(sharedServer, { language, balanceCents: 30_000_000 });
    const { cafe, grocery, fuel } = sampleMerchants;
    await signIn(page, member);
    const rewardsTab = page.getByRole('tab', { name: t('navigation.rewards') });
    await page.getByRole('button', { name: t('card.title'), exact: true }).waitFor();
    const releaseFirestore = await delayFirestore(page);
    await rewardsTab.click();
    await capture('rewards-loading');
    await releaseFirestore();
    await page.getByText(t('rewards.brandsTitle')).waitFor();
    await capture('rewards-new-member');

    await runWithoutOffers(async () => {
      await page.getByText(t('rewards.emptyTitle')).waitFor();
      await capture('rewards-empty');
    });
    await runWithInvalidDocument(cashbackTotals, { memberId: member.id }, async () => {
      await page.getByText(t('common.loadFailedTitle')).last().waitFor();
      await capture('rewards-error');
    });
    await page.getByRole('button', { name: t('common.retry') }).click();
    await page.getByText(t('rewards.brandsTitle')).waitFor();

    await earnCashback(member.card, 22_800, cafe);
    await earnCashback(member.card, 80_400, grocery);
    await earnCashback(member.card, 41_500, fuel);
    await createPostedPurchase(sharedServer, member.card, 4_360, cafe);
    await page
      .getByText(/2[.,]18/)
      .last()
      .waitFor();
    await capture('rewards');

    await page.getByRole('button', { name: cafe.name }).first().click();
    await page.getByText(t('rewards.refundNote')).waitFor();
    await capture('rewards-offer');
    await page.getByRole('button', { name: t('common.done') }).click();

    const offer = await createTestOffer(sharedServer, {
      externalId: 'screenshot-ended-offer',
      merchantIds: ['screenshot-ended-offer'],
      brand: 'Quincaillerie et pépinière des Trois-Rivières-du-Nord et fils',
      ratePct: 50,
    });
    await earnCashback(member.card, 24_682_592, offer.merchant);
    await endOffer(offer);
    await page.getByText(t('rewards.endedTitle')).waitFor();
    await disconnectNetwork(page);
    await capture('rewards-offline');
    await page.getByText(offer.brand).last().scrollIntoViewIfNeeded();
    await capture('rewards-past-offers');
  },
};
