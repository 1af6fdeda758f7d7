import { scanCode } from '@/dev/browser/interactions';
import { delayCallable } from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { createInactiveCard } from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { failActivation, WRONG_ACTIVATION_CODE } from '@/tests/fixtures/activation';
import type { Scenes } from '../scene';

async function openActivation(page, language) {
  const member = await createTestMember(sharedServer, { language });
  const card = await createInactiveCard(sharedServer, member);
  await signIn(page, member);
  await page.goto('/card/activate');
  return { member, card };
}

export const scenes: Scenes = {
  async scan({ page, t, language, capture }) {
    const { card } = await openActivation(page, language);
    await page.getByText(t('activation.intro.title')).waitFor();
    await capture('activation-intro');

    await page.getByRole('button', { name: t('activation.intro.scan') }).click();
    await page.getByRole('button', { name: t('activation.scanner.torchOn') }).waitFor();
    await capture('activation-scanner');

    await page.getByRole('button', { name: t('activation.scanner.torchOn') }).click();
    await scanCode(page, 'https://example.com/menu');
    await capture('activation-unrecognized');

    const releaseCall = await delayCallable(page, 'activateCard');
    await scanCode(page, card.activationCode);
    await capture('activation-pending');
    await releaseCall();
    await page.getByText(t('activation.success.title')).waitFor();
    await capture('activation-success');

    await page.reload();
    await page.getByText(t('activation.alreadyActivated.title')).waitFor();
    await capture('activation-nothing');
  },

  async type({ page, t, language, capture }) {
    await configureFakeDevice(page, { qrScanner: { permission: 'blocked' } });
    const { member } = await openActivation(page, language);
    await page.getByText(t('activation.form.title')).waitFor();
    await capture('activation-camera-denied');

    await page.getByLabel(t('activation.form.label')).fill(WRONG_ACTIVATION_CODE);
    await page.keyboard.press('Enter');
    await page.getByText(t('errors.byCode.activation_code_invalid')).waitFor();
    await capture('activation-refused');

    await failActivation(sharedServer, member, 4);
    await page.getByText(t('activation.lockout.title')).waitFor();
    await capture('activation-lockout');
  },
};
