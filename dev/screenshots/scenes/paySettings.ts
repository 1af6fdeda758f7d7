import { signIn } from '@/dev/browser/signIn';
import { endAgreement, setPreferences } from '@/tests/fixtures/pay';
import { createWorkerWithWages } from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async autoPay({ page, t, capture }) {
    const member = await createWorkerWithWages({ autoPayEnabled: true });
    await signIn(page, member);
    await page.goto('/settings/auto-pay');
    await page.getByRole('switch').waitFor();
    await capture('auto-pay');

    await page.getByRole('switch').click();
    await capture('auto-pay-consent');

    await page.getByRole('button', { name: t('paySettings.autoPay.confirm') }).click();
    await page.getByText(t('paySettings.autoPay.turnedOn')).click();
    await endAgreement(sharedServer, member.employer);
    await page.getByText(t('paySettings.autoPay.suspendedMessage')).waitFor();
    await capture('auto-pay-not-offered');
  },

  async personalLimit({ page, t, capture }) {
    const member = await createWorkerWithWages({ advancedCents: 4_000 });
    await setPreferences(sharedServer, member, { personalLimitCents: 10_000 });
    await signIn(page, member);
    await page.getByRole('button', { name: t('home.getPay') }).click();
    await capture('pay-personal-limit');

    await page.getByText(t('pay.breakdown.personalLimit')).click();
    await capture('personal-limit');

    await page.getByLabel(t('paySettings.personalLimit.fieldLabel')).fill('12.345');
    await page.getByRole('button', { name: t('paySettings.personalLimit.save') }).click();
    await capture('personal-limit-invalid');
  },
};
