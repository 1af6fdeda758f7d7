import type { Page } from 'playwright-core';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

interface Credentials {
  contact: string;
  password: string;
}

/** Signs in through the form, in the page's language, and waits until the app leaves the form. */
export async function signIn(page: Page, { contact, password }: Credentials): Promise<void> {
  await page.goto('/sign-in');
  const locale = await page.evaluate<string>('navigator.language');
  const labels = (locale.startsWith('fr') ? fr : en).auth.signIn;

  await page.getByLabel(labels.contactLabel, { exact: true }).fill(contact);
  await page.getByLabel(labels.passwordLabel, { exact: true }).fill(password);
  await page.getByRole('button', { name: labels.submit, exact: true }).click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
}
